import './preview/base.css';

const MAX_PHONE_WIDTH = 700;

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id=root');

// A wide window shows the panel beside a phone-sized iframe, which loads this page again and shows the app.
if (window.innerWidth > MAX_PHONE_WIDTH) {
  const { mountPanel } = await import('./panel/mountPanel');
  mountPanel(container);
} else {
  const { mountApp } = await import('./preview/mountApp');
  await mountApp(container);
}
