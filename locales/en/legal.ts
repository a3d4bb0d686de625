export const legal = {
  privacy: {
    title: 'Privacy',
    headline: 'Your journal is stored under a key that only you hold',
    introduction:
      'The key is made on your phone and is never sent to us. Without it, nobody can open what we store, and that includes us.',
    steps: {
      title: 'How a page travels',
      encrypted: {
        title: 'Locked on your phone',
        text: 'Each page is encrypted with your key before it is stored, here or on our server.',
      },
      read: {
        title: 'Open only while it is read',
        text: 'A readable copy passes through our server to an AI model service, which reads the handwriting. Its text passes the same way whenever a mirror or report is written. Our server holds these in memory only and logs nothing, and it tells the model service not to store them.',
      },
      stored: {
        title: 'Locked again',
        text: 'The text and the mirror return to your phone, and are encrypted before we store them.',
      },
    },
    hidden: {
      title: 'Stored, and unreadable to us',
      items: {
        pages: 'The pictures of your pages, and their text',
        mirrors: 'Your mirrors and reports, with their moods, energy and themes',
        tablets: 'Your tablet sign-ins and notebook names',
      },
    },
    visible: {
      title: 'What we can see',
      items: {
        address: 'Your e-mail address and the status of your subscription',
        settings: 'Your languages, time zone and the hour your day starts',
        pages:
          'The date, size and status of each page, and whether it came from a photo, a scan or a tablet',
        mirrors: 'Which days, weeks and months have a mirror or report, and its size',
        activity: 'When you joined, and when each of your phones last connected',
      },
    },
    topicsTitle: 'Good to know',
    topics: {
      tablets: {
        title: 'Scans and tablets',
        text: 'PDFs and the notebooks you pick pass through our server to be turned into pictures. Your tablet sign-in travels with each sync. The server keeps no readable copy of either.',
      },
      tracking: {
        title: 'No tracking',
        text: 'Longhand has no advertising and no analytics, and we sell nothing about you. A mail service delivers your sign-in links. If the app fails, it may send Sentry a report of where in the code it happened, with no writing, pictures or e-mail address.',
      },
      phrase: {
        title: 'Your recovery phrase',
        text: 'Your 24 words are the key. Keep them somewhere private. If you lose them and your phone, nobody can recover your journal.',
      },
      leaving: {
        title: 'Leaving',
        text: 'You can export everything or delete your account in Settings, with or without a subscription. Deleting removes your account and journal from our server within 24 hours. Copies in our backups last until those backups are replaced, and your writing in them stays encrypted.',
      },
    },
  },
  terms: {
    title: 'Terms',
    headline: 'What we agree to,\nin plain words',
    introduction:
      'By using Longhand you accept these terms. They do not limit the rights that the law gives you where you live.',
    topics: {
      ownership: {
        title: 'Your writing is yours',
        text: 'You keep every right to your pages and to the mirrors made from them. You allow us to store them encrypted, and to have them read for you as Privacy describes. We use them for nothing else.',
      },
      advice: {
        title: 'A mirror is not advice',
        text: 'An AI model reads your pages and writes the mirrors. It can misread a word or misjudge a day. Longhand is not therapy or medical care, and no person is watching what you write. If you are in danger, call your local emergency number.',
      },
      subscription: {
        title: 'Trial and subscription',
        text: 'Each account has one free trial of 14 days. After it, adding pages and getting new mirrors need a subscription. Reading, exporting and deleting never do.',
      },
      payment: {
        title: 'Payment',
        text: 'You pay only if you confirm a purchase with your app store. A plan bought there renews at the price shown until you cancel it there, and the store handles refunds. Deleting your account does not cancel it.',
      },
      phrase: {
        title: 'Keep your recovery phrase',
        text: 'We have no copy of your key and cannot reset it. It is up to you to keep your 24 words and your inbox safe.',
      },
      fairUse: {
        title: 'Fair use',
        text: 'Add only writing that you have the right to use, and do not disrupt the service or reach for other people’s accounts. A date holds up to 30 pages, and we read up to 500 pages for you in 24 hours.',
      },
      availability: {
        title: 'What we cannot promise',
        text: 'Longhand is provided as it is, and may sometimes be unavailable. Tablet sync depends on reMarkable and Supernote, who are not connected with us and can change their services. Keep your notebooks, and export from time to time.',
      },
    },
  },
};
