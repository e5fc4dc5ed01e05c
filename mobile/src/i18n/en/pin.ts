export const pin = {
  title: "PIN lock",
  status: { on: "On", off: "Off" },
  offer: {
    title: "Do others use this phone?",
    message: "A four-digit PIN keeps what you write here private.",
    accept: "Choose a PIN",
    decline: "No, thanks",
    declined: "You can choose a PIN later, in Profile.",
  },
  pad: { progress: "{{count}} of {{length}} digits entered", erase: "Erase the last digit" },
  unlock: { title: "Enter your PIN", message: "Sanaga is locked." },
  verify: { title: "Enter your current PIN", message: "This shows that it is really you." },
  choose: { title: "Choose a PIN", message: "Four digits that people near you cannot guess." },
  repeat: { title: "Enter it once more", message: "To be sure that there is no mistake." },
  mismatch: "The two PINs were different. Start again.",
  incorrect_one: "Wrong PIN. You have {{count}} try left, then you must sign in again.",
  incorrect_other: "Wrong PIN. You have {{count}} tries left.",
  saved: "Your PIN is on.",
  removed: "Your PIN is off.",
  manage: {
    title: "Sanaga is protected",
    message:
      "We ask for your PIN when the app starts, and when you come back after a minute. Screenshots are blocked.",
    change: "Change my PIN",
    remove: "Turn off the PIN",
  },
  forgotten: {
    action: "I forgot my PIN",
    title: "Sign in with a new code",
    message:
      "You will get a code by SMS or e-mail. You need the network. What you have not sent yet is kept.",
    confirm: "Sign in again",
  },
};
