export const settings = {
  sections: { settings: "Settings", data: "My data" },
  language: { title: "Language", message: "Your codes and SMS use this language too." },
  personalisation: {
    title: "Personalised recommendations",
    on: "Sorted to suit your profile",
    off: "Newest first, with no score",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out of this phone?",
    message:
      "Your data is removed from this phone and stays safe in your account. You will need a new code to come back.",
    confirm: "Yes, sign out",
    unsentTitle: "Some of your work is not sent",
    unsentMessage:
      "This phone holds changes or drafts that we have not received. If you sign out now, they are lost.",
    unsentConfirm: "Sign out and lose them",
    cancel: "Stay signed in",
  },
  identifier: {
    phone: "My phone number",
    email: "My e-mail",
    title: "How I sign in",
    current: "For now you sign in with {{identifier}}.",
    heading: "New SIM or new e-mail?",
    message: "We send a code to the new one. Everything in your account stays as it is.",
    unchanged: "You already sign in with this one.",
    confirm: "Confirm the change",
    changed: "You now sign in with {{identifier}}.",
  },
  accessLog: {
    title: "Who has seen my file",
    explanation:
      "Only your advisor and the coordinators can open your file. Each visit is here, even when they only see your request in a list.",
    emptyTitle: "Nobody has opened your file",
    emptyMessage: "When you ask for support, you will see here who opened what, and when.",
    privacyAction: "Who can see my data?",
    resource: {
      request: "Your request",
      profile: "Your profile summary",
      photo: "Your photos",
      questionnaire_results: "Your questionnaire results",
    },
    themedRequest: "Your “{{theme}}” request",
    readCount_one: "At {{time}}",
    readCount_other: "{{count}} times, last at {{time}}",
  },
  export: {
    title: "Export my data",
    heading: "A copy of all your data",
    message: "We put it in one text file (JSON), and you choose where to send it.",
    contents: {
      profile: "Your account and profile",
      applications: "Your favourites and applications",
      questionnaires: "Your questionnaire answers and results",
      requests: "Your requests, messages and the list of your photos",
      accessLog: "Who has seen your file",
    },
    warning:
      "Anyone who gets this file can read it, so send it somewhere private. Sanaga then removes the file from the app, at the latest when you sign out.",
    action: "Create my file",
    failed: "The file could not be created. Free some space on your phone and try again.",
  },
  about: {
    title: "About Sanaga",
    version: "Version {{version}}",
    message: "Jobs, training and support in Cameroon. Free, with no advertising and no tracking.",
    agency: "Offered by {{agency}}. Questions about your data: {{contact}}",
    credits: "Credits",
    subjects: {
      towns: "Towns (adapted list)",
      regions: "Region outlines",
      fonts: "Fonts",
      icons: "Icons",
    },
    licence: "Licence: {{licence}}",
  },
};
