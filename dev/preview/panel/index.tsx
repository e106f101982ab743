import { createRoot } from 'react-dom/client';

import './panel.css';
import { PreviewPage } from './PreviewPage';

createRoot(document.querySelector('#root') as HTMLElement).render(<PreviewPage />);
