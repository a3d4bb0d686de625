import { expect } from '@playwright/test';
import type { BrowserApp } from './BrowserApp';

export async function signInByLink(app: BrowserApp) {
  await app.page.goto('/');
  await app.requestSignInLink();
  await app.openSignInLink();
}

export async function readShownPhrase(app: BrowserApp) {
  const words = app.page.getByTestId('phrase-word');
  await expect(words).toHaveCount(24);
  return words.allTextContents();
}

/** Answers the three questions of Key Setup from `words`. */
export async function pickPhraseWords(app: BrowserApp, words: string[]) {
  const questions = app.page.getByRole('radiogroup');
  await expect(questions).toHaveCount(3);
  for (const question of await questions.all()) {
    const wordNumber = Number((await question.getAttribute('aria-label')).replace('Word ', ''));
    await question.getByRole('radio', { name: words[wordNumber - 1], exact: true }).click();
  }
}

/** Goes from the first step of Key Setup to the Paywall, and returns the phrase. */
export async function passKeySetup(app: BrowserApp) {
  const words = await readShownPhrase(app);
  await app.pressButton('I have written them down');
  await pickPhraseWords(app, words);
  await app.pressButton('Continue');
  return words;
}
