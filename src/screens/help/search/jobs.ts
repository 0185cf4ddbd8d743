/** What the app itself can do: the screen, the guide that explains it, and how people ask for it. */
export const JOBS = [
  {
    title: 'Pay your bill',
    screen: 'Pay',
    guide: 'paying-your-bill',
    wordings: 'pay, pay bill, make a payment, pay balance, pay online',
  },
  {
    title: 'See your bill',
    screen: 'Billing',
    guide: 'reading-your-bill',
    wordings: 'bill, view bill, current bill, past bills, download bill, bill pdf',
  },
  {
    title: 'See what you owe, and when',
    screen: 'Billing',
    guide: 'paying-your-bill',
    wordings: 'balance, check balance, amount due, due date, when is bill due, how much do I owe',
  },
  {
    title: 'Question a charge on your bill',
    screen: 'Billing',
    guide: 'wrong-charge',
    wordings: 'question a charge, dispute a charge, dispute bill',
  },
  {
    title: 'Turn AutoPay on or off',
    screen: 'Autopay',
    guide: 'autopay',
    wordings:
      'autopay, turn off autopay, set up autopay, stop autopay, cancel autopay, change autopay, disable autopay, enroll in autopay',
  },
  {
    title: 'Schedule a payment',
    screen: 'Pay',
    guide: 'scheduled-payments',
    wordings: 'schedule a payment, pay later',
  },
  {
    title: 'Add or remove a payment method',
    screen: 'PaymentMethods',
    guide: 'cards-and-declines',
    wordings:
      'payment methods, add card, new card, change card, update card, remove card, delete card, update credit card, update debit card, add bank account',
  },
  {
    title: 'See past payments and receipts',
    screen: 'Activity',
    guide: 'paying-your-bill',
    wordings: 'receipt, payment history, past payments, activity, account activity',
  },
  {
    title: 'Find a payment center',
    screen: 'Centers',
    guide: 'paying-your-bill',
    wordings: 'payment center, pay in person, pay cash, store near me, find a store',
  },
  {
    title: 'Check your data usage',
    screen: 'Usage',
    guide: 'data-allowance',
    wordings: 'usage, data usage, check usage, data used, data left, usage history',
  },
  {
    title: 'Restart your modem or cable box',
    screen: 'Equipment',
    guide: 'restart-or-reset',
    wordings: 'restart, refresh, equipment, restart modem, restart cable box, refresh equipment',
  },
  {
    title: 'Check for an outage',
    screen: 'Outages',
    guide: 'outages',
    wordings: 'outage, check outage, outage map, outage in my area, service status',
  },
  {
    title: 'See your technician appointments',
    screen: 'Appointments',
    guide: 'technician-visits',
    wordings: 'appointment, check appointment, appointment time, track technician',
  },
  {
    title: 'See, order or end add-ons',
    screen: 'AddOns',
    guide: 'add-ons',
    wordings: 'add-on, order add-on, end add-on, cancel add-on, remove add-on, managed wifi',
  },
  {
    title: 'Chat with or call an agent',
    screen: 'Contact',
    guide: 'contact-support',
    wordings:
      'contact, chat, agent, live chat, live agent, talk to agent, speak to agent, customer service, call support',
  },
  {
    title: 'Send feedback',
    screen: 'Feedback',
    guide: 'contact-support',
    wordings: 'feedback, send feedback, suggestion',
  },
  {
    title: 'Start or stop text messages',
    screen: 'Texts',
    guide: 'notifications',
    wordings: 'text messages, stop texts, text alerts, sms',
  },
  {
    title: 'Change your notification settings',
    screen: 'NoticeSettings',
    guide: 'notifications',
    wordings: 'notifications, notification settings, turn off notifications, stop emails',
  },
  {
    title: 'Change your email',
    screen: 'ChangeEmail',
    guide: 'account-email',
    wordings: 'change email, update email, change email address, new email',
  },
  {
    title: 'Confirm your email',
    screen: 'ConfirmEmail',
    guide: 'account-email',
    wordings: 'confirm email, verify email, confirm email address',
  },
  {
    title: 'Change your password for this app',
    screen: 'ChangePassword',
    guide: 'signing-in',
    wordings: 'change password, change app password, change account password, new password',
  },
  {
    title: 'Sign out here or on other devices',
    screen: 'Profile',
    guide: 'lost-phone',
    wordings: 'sign out, sign out other devices, sign out everywhere',
  },
  {
    title: 'Request data deletion',
    screen: 'DataDeletion',
    guide: 'delete-data',
    wordings: 'delete data, delete account, delete login, request data deletion',
  },
  {
    title: 'Check my connection',
    screen: 'ConnectionCheck',
    guide: 'connection-check',
    wordings: 'test connection, test line, check signal, check modem, diagnostics',
  },
  {
    title: 'See or cancel scheduled payments',
    screen: 'ScheduledPayments',
    guide: 'scheduled-payments',
    wordings: 'scheduled payments, upcoming payments, change scheduled payment',
  },
  {
    title: 'Turn paperless billing on or off',
    screen: 'Paperless',
    guide: 'paperless',
    wordings: 'paperless, stop paper bills, paper bill',
  },
  {
    title: 'See your year at a glance',
    screen: 'BillingYear',
    guide: 'year-summary',
    wordings: 'year summary, yearly summary, annual summary, annual statement',
  },
] as const;

export type Job = (typeof JOBS)[number];
