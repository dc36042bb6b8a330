import './css/base.css';
import { colors } from '@frontbench/rules/palette';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import faviconUrl from '../../mobile/assets/favicon.png';
import { client } from './api/client';
import { revocationQueue } from './api/revocations';
import { App } from './App';
import { routes } from './routes';

// Style sheets read the shared palette as custom properties, such as var(--inkMuted).
for (const [name, value] of Object.entries(colors)) {
  document.documentElement.style.setProperty(`--${name}`, value);
}

// Vite's dev server resolves a path outside admin/ in an import, but not in index.html.
document.querySelector('link[rel=icon]').href = faviconUrl;

client.defaults.baseURL = import.meta.env.VITE_SERVER_URL ?? window.location.origin;
revocationQueue.startRetries();
const router = createBrowserRouter(routes, { basename: import.meta.env.BASE_URL });

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <App router={router} />
  </StrictMode>,
);
