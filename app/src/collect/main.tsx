import { createRoot } from 'react-dom/client';
import { darkColors, lightColors } from '../palette';
import { CollectPage } from './CollectPage';
import './collect.css';

const dark = matchMedia('(prefers-color-scheme: dark)');

function applyColors(): void {
  for (const [name, value] of Object.entries(dark.matches ? darkColors : lightColors)) {
    document.documentElement.style.setProperty(`--${name}`, value);
  }
}

applyColors();
dark.addEventListener('change', applyColors);
// Pasting the whole link over a cut one changes only the fragment, which loads nothing.
addEventListener('hashchange', () => location.reload());
createRoot(document.getElementById('root')!).render(<CollectPage />);
