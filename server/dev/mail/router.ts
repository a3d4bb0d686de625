import { Router } from 'express';
import type { Inbox } from './inbox.js';
import { renderInboxPage } from './inboxPage.js';

export function createMailRouter(inbox: Inbox): Router {
  const router = Router();

  router.get('/mails', (request, response) => {
    const { to } = request.query;
    response.json(inbox.mails.filter((mail) => to === undefined || mail.to === to));
  });

  router.get('/inbox', (_request, response) => {
    response.send(renderInboxPage(inbox.mails, `http://localhost:${process.env.APP_PORT ?? 8081}`));
  });

  return router;
}
