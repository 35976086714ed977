import type { Theme } from '@stuti/tokens';
import './window-theme.css';

/** Colours the browser's own parts: overscroll area, scroll bars, date picker and toolbar. */
export function applyWindowTheme({ colors, isDark }: Theme): void {
  document.body.style.backgroundColor = colors.page;
  document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.page);
}
