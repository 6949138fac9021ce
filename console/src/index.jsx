import '@fontsource/nunito/400.css';
import '@fontsource/nunito/700.css';
import createCache from '@emotion/cache';
import { CacheProvider } from '@emotion/react';
import { createRoot } from 'react-dom/client';
import App from './App.jsx';

const { nonce } = document.querySelector('meta[property=csp-nonce]');

createRoot(document.getElementById('root')).render(
  <CacheProvider value={createCache({ key: 'css', nonce })}>
    <App />
  </CacheProvider>,
);
