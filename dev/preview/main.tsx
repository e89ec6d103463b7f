import '../../global.css';
import './preview.css';

import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';

import {App} from '@/App';

import {createPreviewDevice} from './previewDevice';
import {SystemBars} from './SystemBars';
import {Workbench} from './workbench/Workbench';

const MIN_WORKBENCH_WIDTH = 720;

/** The query can name the device (device=NAME) and its safe area (insets=TOP,BOTTOM). */
function launchApp(): ReactElement {
  const query = new URLSearchParams(location.search);
  const [topInset = 0, bottomInset = 0] = query.get('insets')?.split(',') ?? [];
  document.body.style.setProperty('--inset-top', `${topInset}px`);
  document.body.style.setProperty('--inset-bottom', `${bottomInset}px`);

  window.previewDevice = createPreviewDevice(query.get('device') ?? '1');
  return (
    <>
      <App services={window.previewDevice.services} />
      <SystemBars />
    </>
  );
}

// The workbench loads this page again in phone-sized frames.
createRoot(document.getElementById('root')!).render(
  window.innerWidth >= MIN_WORKBENCH_WIDTH ? <Workbench /> : launchApp(),
);
