import { createEmitter } from '@inbox/app/providers/create-emitter';
import type { Alert } from '@inbox/core/models/alert';
import { darkPalette } from '@inbox/core/palette';
import type { AlertPresenter } from './alert-presenter';

const DISPLAY_DURATION_MS = 6000;

// Below the header, so that it does not cover the header's buttons.
const BANNER_STYLE = `
  position: fixed; z-index: 10000; right: 12px; top: 60px; width: min(366px, 100vw - 24px);
  padding: 4px 16px; border: 1px solid ${darkPalette.separator}; border-radius: 14px;
  background: ${darkPalette.fill}; color: ${darkPalette.text}; box-shadow: 0 8px 24px #0004;
  font: 15px/20px -apple-system, 'Segoe UI', Roboto, sans-serif; text-align: left; cursor: pointer;`;
const LINE_STYLE = 'display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap';

function createLine(tagName: 'strong' | 'span', text: string): HTMLElement {
  const line = document.createElement(tagName);
  line.style.cssText = LINE_STYLE;
  line.textContent = text;
  return line;
}

function createBanner({ title, body }: Alert): HTMLButtonElement {
  // Like a system notification, its text is outside the page, where queries for text do not match it.
  const content = document.createElement('span');
  content
    .attachShadow({ mode: 'closed' })
    .append(createLine('strong', title), createLine('span', body));

  const banner = document.createElement('button');
  banner.style.cssText = BANNER_STYLE;
  banner.setAttribute('aria-label', 'Push alert');
  banner.setAttribute('aria-description', `${title}: ${body}`);
  banner.append(content);
  return banner;
}

/** expo-notifications cannot present in a browser, so the newest alert is drawn over the page. */
export function createAlertPresenter(): AlertPresenter {
  const openedAlerts = createEmitter<[Alert]>();
  let currentBanner: HTMLElement | undefined;
  return {
    presentAlert(alert) {
      const banner = createBanner(alert);
      banner.addEventListener('click', () => {
        banner.remove();
        openedAlerts.emit(alert);
      });
      currentBanner?.remove();
      currentBanner = banner;
      document.body.append(banner);
      const timer = setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
      // It stays for as long as the pointer is over it.
      banner.addEventListener('mouseenter', () => clearTimeout(timer));
      banner.addEventListener('mouseleave', () => banner.remove());
    },
    onAlertOpened: openedAlerts.subscribe,
  };
}
