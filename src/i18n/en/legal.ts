export const legal = {
  disclaimers: {
    title: 'Disclaimers',
    summary: 'CiteClock is your own log. It is not a lawyer, and it is not the government.',
    sections: [
      {
        heading: 'No affiliation',
        text: 'CiteClock has no tie to OSHA or any other agency, or to any consultancy, certification service or law firm.',
      },
      {
        heading: 'No legal advice',
        text: "It doesn't judge whether a citation is valid, predict an outcome or recommend an attorney. The reference articles are general information and may be out of date.",
      },
      {
        heading: 'Nothing is filed for you',
        text: 'Letters and PDFs are self-prepared. Making one, or marking a citation as contested, sends nothing to any agency. You must deliver your notice yourself, before the deadline.',
      },
      {
        heading: 'Check every date',
        text: 'Deadlines are counted from the dates you enter. A state plan deadline is the earliest possible date. Compare each one with your paperwork, and ask the issuing office if they differ.',
      },
      {
        heading: 'Reminders can be missed',
        text: 'A reminder may come late or not at all if your phone is off, saving power or silencing notifications.',
      },
    ],
  },
  terms: {
    title: 'Terms of Use',
    summary: 'By using CiteClock you agree to these terms.',
    sections: [
      {
        heading: 'Using the app',
        text: 'You may use CiteClock on your own devices to keep records for your business. What you enter, and the documents you make from it, belong to you.',
      },
      {
        heading: 'Your responsibility',
        text: 'CiteClock gives no legal advice and files nothing. You are responsible for checking your dates, meeting your deadlines and reviewing what you send.',
      },
      {
        heading: 'Free and Pro',
        text: 'The free plan holds 10 citations at one site. Pro is sold as an annual subscription or a one-time lifetime purchase, with the same features. If Pro ends, you can still read, edit and delete everything you saved.',
      },
      {
        heading: 'Payment and renewal',
        text: "Your app store takes the payment, at the price shown before you buy. A free trial becomes a paid subscription, and the subscription renews each year, unless you cancel at least 24 hours before it ends. Cancel or ask for a refund in your store account. Deleting the app doesn't cancel a subscription.",
      },
      {
        heading: 'Keeping your records',
        text: "Your records are stored only on your phone, and we can't recover them. Keep your original paperwork and your phone's backup.",
      },
      {
        heading: 'No warranty',
        text: 'CiteClock is provided as is. As far as the law allows, we make no warranty and are not liable for missed deadlines, penalties or lost records.',
      },
      {
        heading: 'Changes and questions',
        text: "These terms may change with an app update. For questions, use the support link on CiteClock's store page. Your app store's own terms also apply.",
      },
    ],
  },
  privacy: {
    title: 'Privacy Policy',
    summary: 'We collect nothing. There is no account, no tracking and no upload.',
    sections: [
      {
        heading: 'What is stored',
        text: "Your citations, photos, business details and settings are kept in the app's private storage on this phone. We can't see them.",
      },
      {
        heading: 'Purchases',
        text: "The app's only connection is to your app store, to show prices and to make and check purchases. No record is sent with it, and we never see your payment details.",
      },
      {
        heading: 'Camera and photos',
        text: 'The app gets only the photos you take or pick. It saves its own copy of each, without location data.',
      },
      {
        heading: 'App lock',
        text: 'Your phone checks your face, fingerprint or passcode, and tells the app only whether it matched.',
      },
      {
        heading: 'Reminders and widgets',
        text: 'Both are made on this phone and can show on its lock screen. Widgets show only dates. Reminders never show a penalty, and with app lock on they leave out the site and the standard.',
      },
      {
        heading: 'What can leave your phone',
        text: "A PDF goes where you share it. Your phone's own backup can include your records, under its maker's privacy terms. Links open in your browser or dialer.",
      },
      {
        heading: 'Deleting your data',
        text: 'Use Delete all data in Settings, or delete the app. Neither removes PDFs you already shared or earlier phone backups.',
      },
    ],
  },
} as const;
