export const billing = {
  title: 'Your pages,\nread back to you',
  trialTerms: '14 days free.',
  startTrial: 'Start trial',
  plans: {
    yearly: { name: 'Yearly', price: '$59.99' },
    monthly: { name: 'Monthly', price: '$7.99' },
  },
};
