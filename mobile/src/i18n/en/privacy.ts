export const privacy = {
  title: "Privacy notice",
  introduction:
    "Your data is protected by Cameroon’s Law No. 2024/017 of 23 December 2024. Here is what we do with it.",
  controller:
    "{{agency}} is responsible for your data. If you have a question, write to {{contact}}.",
  controllerUnavailable:
    "Go online to see the name and address of the agency responsible for your data.",
  purposes: {
    title: "Why we use it",
    text: "To sign you in, suggest opportunities, keep your applications and let an advisor help you. We use it because you agree. If you are under 18, a parent or guardian must agree too.",
  },
  categories: {
    title: "What we keep",
    text: "Your phone number or e-mail, your profile, favourites and applications, and the requests, messages and photos that you send. Questionnaire answers can concern your health, so we ask for your agreement each time. We never ask about your ethnic origin, religion or politics.",
  },
  recipients: {
    title: "Who can see it",
    text: "When you ask for support, your advisor and the coordinators see that request, its photos and a summary of your profile. Only your advisor sees your questionnaire results. If you ask for deletion, coordinators see your name and your number or e-mail. Employers see nothing. We sell nothing, share nothing with businesses, and use no advertising or tracking.",
  },
  scoring: {
    title: "How your matches are scored",
    text: "Each opportunity gets up to 100 points: 30 for the type you look for, 25 for your region or a preferred one, up to 30 for your skills, 10 for your sector, and 5 if you have the education level asked for. The score only sorts your list; it decides nothing about you. You can switch it off in Profile.",
  },
  storage: {
    title: "Where it is kept",
    text: "On the agency’s servers in Cameroon. It is encrypted on the way there, and on this phone. The app never sends your position, and removes the location from your photos. The map comes from Google or Apple, who can see which area is on screen but not your profile.",
  },
  retention: {
    title: "For how long",
    text: "Until you ask us to delete your account. We then erase it within 30 days. Only the theme, state and dates of your requests stay, without your name. Copies in backups disappear as those expire. Signing out removes your data from this phone.",
  },
  rights: {
    title: "Your rights",
    text: "In Profile you can correct your details, get a copy of your data, see who has opened your file, switch off personalised recommendations, and withdraw your agreement by deleting your account. You can also complain to Cameroon’s personal data protection authority.",
  },
};
