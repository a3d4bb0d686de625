import type { BrowserApp } from './BrowserApp';

/** In a browser, the camera reports that it is ready before it has a frame. */
export async function openCamera(app: BrowserApp) {
  await app.page.context().grantPermissions(['camera']);
  const phone = await app.launchSignedIn({ path: '/add' });
  await app.pressButton('I understand');
  await app.pressButton(/Photograph your pages/);
  await app.page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  return phone;
}
