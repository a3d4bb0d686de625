/* global document, window, URLSearchParams */

// Mail scanners run this script too, so it sends no request and never navigates by itself.
const TOKEN_PATTERN = /^[\w-]{43}$/;

function renderPage() {
  const token = new URLSearchParams(window.location.hash.slice(1)).get('token') ?? '';
  const hasToken = TOKEN_PATTERN.test(token);
  document.getElementById('with-token').hidden = !hasToken;
  document.getElementById('without-token').hidden = hasToken;
  if (hasToken) document.getElementById('app-link').href = `longhand://auth/open#token=${token}`;
}

window.addEventListener('hashchange', renderPage);
renderPage();
