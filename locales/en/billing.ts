export const billing = {
  titles: {
    new: 'Your pages,\nread back to you',
    trialUsed: 'Your free trial\nhas ended',
    lapsed: 'Pick up where\nyou left off',
    unverified: 'We could not check your subscription',
  },
  messages: {
    new: 'A mirror each day, patterns each week and growth each month, in your own words.',
    trialUsed: 'Nothing was removed. Everything you wrote is still yours to read and to export.',
    lapsed: 'Your subscription has ended. Your journal is still yours to read and to export.',
    unverified: 'Nothing was lost. Until we can, your journal is open for reading only.',
  },
  waitingPages: {
    one: '1 page is kept, waiting to be read.',
    other: '%{count} pages are kept, waiting to be read.',
  },
  benefits: {
    day: { title: 'A mirror each day', text: 'Honest, and in your own words' },
    week: { title: 'Patterns each week', text: 'What returns, and what it does to your energy' },
    month: { title: 'Growth each month', text: 'What shifted, and another way to see it' },
  },
  planChoice: 'Plan',
  plans: {
    yearly: { name: 'Yearly', price: '$59.99', detail: '$5.00 a month', period: 'a year' },
    monthly: { name: 'Monthly', price: '$7.99', detail: 'Month by month', period: 'a month' },
  },
  freeTrialTerms: '14 days free. The trial ends by itself.',
  trialTerms: '14 days free, then %{price} %{period}.',
  subscriptionTerms: '%{price} %{period}, starting today.',
  renewalTerms: 'Renews automatically until you cancel.',
  startTrial: 'Start trial',
  subscribe: 'Subscribe',
  restore: 'Restore',
  notNow: 'Not now',
  readJournal: 'Read your journal',
  results: {
    cancelled: 'You cancelled, so nothing has changed.',
    unavailable:
      'Subscriptions cannot be bought here at the moment. To ask for more time, reply to your sign-in e-mail. Once it is granted, choose Restore.',
    nothingToRestore: 'There is no active subscription to restore for this account.',
    restored: 'Your subscription is up to date.',
    failedTitle: 'That did not go through',
    stillUnverified: 'There is still no answer. Check your connection and try again in a moment.',
  },
  readOnly: {
    title: 'Read-only',
    new: 'Start your trial',
    trialUsed: 'Trial ended',
    lapsed: 'Subscription ended',
    unverified: 'Check subscription',
  },
  subscription: {
    row: 'Manage subscription',
    title: 'Subscription',
    planName: '%{name} plan',
    statuses: {
      none: 'Free trial not started',
      trial: 'Free trial until %{date}',
      active: 'Active until %{date}',
      grace: 'Renewal overdue.\nActive until %{date}',
      expired: 'Ended on %{date}',
      unknown: 'Could not be checked',
    },
    storeNote:
      'You change or cancel your plan at the app store where you subscribed. Your journal stays readable either way.',
    noRenewalNote:
      'Nothing renews by itself, so there is nothing to cancel. Your journal stays readable afterwards.',
    manage: 'Change or cancel',
    manageUnavailable:
      'The store did not open. You will find Longhand under Subscriptions in your app store account.',
  },
};
