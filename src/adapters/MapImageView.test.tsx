import {render, screen} from '@testing-library/react-native';
import FastImage from 'react-native-fast-image';

import {MapImageView} from './MapImageView';

it('draws the file at the given size', () => {
  render(<MapImageView uri="file:///maps/a.jpg" width={800} height={600} />);

  expect(screen.UNSAFE_getByType(FastImage).props).toMatchObject({
    source: {uri: 'file:///maps/a.jpg'},
    style: {width: 800, height: 600},
  });
});

it("reports the file's size in pixels", () => {
  const onLoad = jest.fn();
  render(
    <MapImageView
      uri="file:///maps/a.jpg"
      width={800}
      height={800}
      onLoad={onLoad}
      onError={jest.fn()}
    />,
  );

  screen
    .UNSAFE_getByType(FastImage)
    .props.onLoad({nativeEvent: {width: 2000, height: 1500, target: 7}});

  expect(onLoad).toHaveBeenCalledWith({width: 2000, height: 1500});
});
