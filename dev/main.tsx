import { createRoot } from 'react-dom/client';
import logoUrl from '../assets/logo.svg';
import './fonts.css';

const FRAME_MIN_WINDOW_WIDTH = 800;

// The frame loads this same page in an iframe, where the window is narrow.
const { Page } =
  window.innerWidth >= FRAME_MIN_WINDOW_WIDTH
    ? await import('./frame/FramePage')
    : await import('./index');

createRoot(document.getElementById('root')!).render(
  <>
    <link rel="icon" href={logoUrl} />
    <Page />
  </>,
);
