import {screen} from '@testing-library/react-native';

import * as addressText from '@/utils/formatAddress';

import {openSampleCourt} from '../../../dev/testing/gateCodeSteps';
import {createTestApp, pressButton} from '../../../dev/testing/renderApp';

const renderError = new Error('Render failed');

async function crashPropertyDetail() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(addressText, 'formatAddress').mockImplementation(() => {
    throw renderError;
  });
  return openSampleCourt();
}

afterEach(() => jest.restoreAllMocks());

it('reports a render error', async () => {
  const app = await crashPropertyDetail();

  expect(app.services.crashReporter.errors).toEqual([renderError]);
});

it('appears when the stored data cannot be read at launch', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = createTestApp();
  app.services.preferenceStorage.getItem = () => {
    throw new Error('Storage is unavailable');
  };

  await app.launch();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('leads back to the list', async () => {
  await crashPropertyDetail();

  await pressButton('Restart Gatebook');

  expect(screen.getByLabelText('Search name or address')).toBeOnTheScreen();
});

it('renders no string outside a Text element', async () => {
  await crashPropertyDetail();

  const viewsWithStrings = screen.root.findAll(
    ({type, children}) =>
      type === 'View' && children.some(child => typeof child === 'string'),
  );
  expect(viewsWithStrings.length).toBe(0);
});
