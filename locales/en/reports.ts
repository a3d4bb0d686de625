export const reports = {
  week: {
    title: 'Week',
    previous: 'Previous week',
    next: 'Next week',
    current: 'This week',
    weeksAgo: { one: 'Last week', other: '%{count} weeks ago' },
    threshold: {
      title: 'Write on two days to see patterns',
      message: 'With two days side by side, you can see what keeps returning.',
    },
    pattern: 'The pattern',
  },
  month: {
    title: 'Month',
    threshold: {
      title: 'Write on five days to see growth',
      message: 'With five days to look across, you can see what is changing.',
    },
    energyTrend: 'Energy trend',
    comparison: 'Compared with %{month}',
    soFar: 'so far',
    noPreviousMonth: 'There is no writing from %{month} to compare with.',
    noShifts: 'You wrote about each theme as often as in %{month}.',
    shift: { one: '%{delta} day', other: '%{delta} days' },
    growth: 'Growth',
    noGrowth: 'No two passages show a clear change this month. Not every month has to.',
    earlierQuote: 'Then · %{date}',
    laterQuote: 'Now · %{date}',
    perspectiveChecks: 'Perspective checks',
  },
  dateRange: '%{firstDate} – %{lastDate}',
  daysWritten: { zero: 'No days yet', one: '1 day written', other: '%{count} days written' },
  thresholdProgress: 'Days written',
  totals: {
    days: 'days written',
    pages: 'pages',
    averageEnergy: 'average energy',
  },
  awaitedDays: {
    title: { one: '%{date} has no mirror yet', other: '%{count} days have no mirror yet' },
    message: 'A day counts here once it has its mirror.',
  },
  energy: 'Energy',
  chart: {
    summary:
      'Energy on %{dayCount} days, on a scale from 1 to 5. Lowest: %{lowest} on %{lowestDate}. Highest: %{highest} on %{highestDate}.',
    levelSummary: 'Energy was %{lowest} of 5 on all %{dayCount} days.',
    day: '%{date}, energy %{energy} of 5',
    hint: 'Tap the chart to look at a day',
    selection: '%{date} · %{details}',
  },
  trend: {
    directions: { rising: 'Rising', falling: 'Falling', steady: 'Steady' },
    sizes: {
      none: 'about the same from week to week',
      quarter: 'about a quarter point each week',
      half: 'about half a point each week',
      whole: 'about a point each week',
      more: 'more than a point each week',
    },
  },
  themes: 'What kept returning',
  themeRow: '%{theme}, %{value}',
  showAll: 'Show all %{themeCount}',
  showFewer: 'Show fewer',
  moods: 'Moods',
  moodCount: '%{mood} %{dayCount}',
  moodSummary: '%{mood} on %{days}',
  theme: {
    title: 'Theme',
    subtitle: 'In your own words',
    absent: 'This did not come up.',
    empty: {
      title: 'This theme is not here',
      message: 'Themes follow your pages, so they can change when a page does.',
    },
  },
  statuses: {
    offline: 'A new reflection follows when you are back online. The figures are up to date.',
    readOnly: 'A new reflection needs a subscription. The figures are up to date.',
    retrying:
      'This reflection is delayed. %{cause} The figures are up to date, and we will try again.',
    failed:
      'This reflection could not be made. %{cause} Your pages are safe, and the figures are up to date.',
    unreadable:
      'Something here cannot be opened on this phone, so the figures may be incomplete. Updating Longhand may help.',
  },
};
