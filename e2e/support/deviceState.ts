import type { Page } from '@playwright/test';

/** React Native for Web derives `AppState` from the document's visibility. */
export function setAppState(page: Page, appState: 'active' | 'background') {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    appState === 'active' ? 'visible' : 'hidden',
  );
}

/** Applies from the next page load. Headless Chromium has no notification prompt. */
export function setNotificationPermission(page: Page, permission: 'granted' | 'denied') {
  return page.addInitScript((value) => {
    Object.defineProperty(Notification, 'permission', { value, configurable: true });
    Notification.requestPermission = async () => value;
  }, permission);
}

/** Answers the next dialog that stands in for biometrics. */
export function answerNextPrompt(page: Page, answer: 'accept' | 'dismiss') {
  page.once('dialog', (dialog) => dialog[answer]());
}
