import escapeHtml from 'escape-html';
import { Router } from 'express';
import type { Inbox } from './inbox.js';

export function createMailRouter(inbox: Inbox): Router {
  const router = Router();

  router.get('/mails', (request, response) => {
    const { to } = request.query;
    response.json(inbox.mails.filter((mail) => to === undefined || mail.to === to));
  });

  router.get('/inbox', (_request, response) => {
    const articles = inbox.mails.map(
      ({ to, text }) => `<h2>${escapeHtml(to)}</h2><pre>${escapeHtml(text)}</pre>`,
    );
    response.send(`<!doctype html><title>Inbox</title><h1>Inbox</h1>${articles.join('')}`);
  });

  return router;
}
