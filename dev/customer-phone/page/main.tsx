import { createRoot } from 'react-dom/client';
import { CustomerPhone } from './customer-phone';

const root = document.getElementById('root');
if (root) createRoot(root).render(<CustomerPhone />);
