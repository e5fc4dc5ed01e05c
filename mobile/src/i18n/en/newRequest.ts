export const newRequest = {
  title: "New request",
  draftSaved: "Draft saved",
  send: "Send request",
  theme: {
    label: "What is it about?",
    required: "Choose what your request is about.",
    hints: {
      none: "Tap a topic to see examples.",
      wellbeing: "Worry, sleep, sadness, feeling alone…",
      stability: "Housing, money, papers, family, safety…",
      soft_skills: "Confidence, interviews, working with others…",
    },
  },
  description: {
    label: "Tell us what is happening",
    placeholder: "A few sentences, in your own words.",
    tooShort: "Tell us a little more: at least {{min}} characters.",
    tooLong_one: "This is too long. Remove 1 character.",
    tooLong_other: "This is too long. Remove {{count}} characters.",
  },
  photos: {
    label: "Photos (optional)",
    counter: "{{photoCount}} of {{maxCount}}",
    hint: "Only your advisor and the coordinators will see them. Their location is removed.",
  },
  contact: {
    label: "How should we reach you?",
    phone: "Number to reach you on",
    refusedPhone: "This number was not accepted. Check each digit.",
    notify: "Tell me when there is a reply",
    notifyHint:
      "If you wish, a short SMS or e-mail tells you of a reply, without your name or the topic.",
    smsHint: "We text you when there is a reply, without your name or the topic.",
  },
  visibility:
    "Only your advisor and the coordinators will see this request, its photos and your profile. Your advisor also sees your questionnaire results.",
  limit: {
    title: "You have {{maxCount}} open requests",
    message:
      "You can send another when one is resolved or cancelled. Until then, you can write in any of them.",
    showRequests: "See my requests",
    openDraft: "Work on a draft for later",
  },
  otherDraft: {
    title: "You have another draft",
    message:
      "You can work on one draft at a time. If you keep the other one, this request stays in your list.",
    keep: "Open the other draft",
    replace: "Replace the other draft",
  },
  discard: {
    action: "Delete this draft",
    title: "Delete this draft?",
    message: "Its text and photos will be removed from Sanaga.",
    confirm: "Yes, delete it",
  },
};
