export const help = {
  title: 'Find support',
  card: {
    title: 'This sounds like a lot to carry',
    message: 'If you would like to talk to someone, there are people who will listen.',
  },
  heading: 'You do not have to\ncarry this alone',
  message:
    'If you are thinking of ending your life or hurting yourself, or it is all too much, talking to a person can help. You do not need the right words.',
  emergency: {
    title: 'In danger right now?',
    message: 'Call your local emergency number, such as 112, 911 or 999.',
    localMessage: 'Call the emergency services, or ask someone near you to.',
  },
  call: 'Call %{number}',
  text: 'Text %{number}',
  helplineDetails: '%{number} · %{name}',
  availability: 'Confidential, day and night.',
  helplines: 'Helplines',
  otherHelplines: 'In other countries',
  directory: {
    title: 'Find a helpline anywhere',
    message: 'findahelpline.com · needs a connection',
  },
  linkFailed: {
    title: 'This did not open',
    message:
      'This device could not start the call, message or page. Any phone will do for the numbers shown here.',
  },
  privacy: 'No person reads your journal, and Longhand contacts no one for you.',
  countries: {
    AT: 'Austria',
    AU: 'Australia',
    CA: 'Canada',
    CH: 'Switzerland',
    DE: 'Germany',
    ES: 'Spain',
    FR: 'France',
    GB: 'United Kingdom',
    IE: 'Ireland',
    NZ: 'New Zealand',
    US: 'United States',
  },
};
