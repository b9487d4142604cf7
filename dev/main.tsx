import type { ComponentType } from 'react';
import { createRoot } from 'react-dom/client';

interface PageModule {
  Page: ComponentType;
}

const FRAME_MIN_WINDOW_WIDTH = 800;

const loadFramePage = (): Promise<PageModule> => import('./frame/FramePage');
const loadAppPage = (): Promise<PageModule> => import('./index');

// The frame loads this same page in an iframe, where the window is narrow.
const isWideWindow = window.innerWidth >= FRAME_MIN_WINDOW_WIDTH;
const { Page } = await (isWideWindow ? loadFramePage() : loadAppPage());

createRoot(document.getElementById('root')!).render(<Page />);
