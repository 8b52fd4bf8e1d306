export interface LegalDocument {
  title: string;
  introduction: string;
  sections: { heading: string; paragraphs: string[] }[];
}

export const TERMS: LegalDocument = {
  title: "Terms",
  introduction:
    "Sostenuto is a place to practice, alone or in good company. By using it you agree to these terms and to the community rules.",
  sections: [
    {
      heading: "Your account",
      paragraphs: [
        "You must be at least 13, or older where the law of your country requires it. Use an email address that is yours, and don’t share your sign-in codes.",
        "You can delete your account at any time in Settings, under Your data.",
      ],
    },
    {
      heading: "Community rules",
      paragraphs: [
        "Be kind. Everyone here is still learning. Offer criticism only when someone asks for it.",
        "No harassment, threats, hate or sexual content, whether in a profile, a post, a room or a message.",
        "No spam or advertising, and no pretending to be someone else.",
        "Share only recordings that you made and have the right to share. Keep other people’s private details private.",
      ],
    },
    {
      heading: "Reports and moderation",
      paragraphs: [
        "You can report a post, a comment, a message, a room or a person, and you can block anyone. They aren’t told who did.",
        "A post that three people report is hidden until a moderator has looked at it. Moderators can remove content and suspend accounts that break these rules. If you think they got it wrong, write to us.",
      ],
    },
    {
      heading: "What you create",
      paragraphs: [
        "Your notes, recordings, posts and messages belong to you. You allow us to store them, and to show them to the people you share them with, only in order to run Sostenuto.",
      ],
    },
    {
      heading: "The service",
      paragraphs: [
        "Sostenuto is provided as it is. We work to keep it available and your practice safe, but we can’t promise that it will never be interrupted. Daily Sparks are suggestions, not lessons or medical advice: if playing hurts, stop.",
      ],
    },
  ],
};

export const PRIVACY_POLICY: LegalDocument = {
  title: "Privacy policy",
  introduction:
    "Sostenuto has no ads, no analytics and no tracking, and we don’t sell your data. This is what the app stores and who can see it.",
  sections: [
    {
      heading: "Only for you",
      paragraphs: [
        "Your email address, time zone, settings, session notes, goals and moods are never shown to other musicians. Neither is the number of cheers on your posts.",
        "Your recordings are backed up to your account, and are private until you attach one to a win. Then whoever can see that win can play it.",
      ],
    },
    {
      heading: "What other musicians see",
      paragraphs: [
        "Signed-in musicians can see your name, handle, photo, instruments, level, streak, minutes, charts, badges and public wins. Discover also shows the pieces you practiced most recently.",
        "Your buddies see your other wins, when you are practicing and the sessions you finish. Whoever can see a post can read your comments on it.",
        "The room list shows who is in each room. People in a room see your timer, your piece and what you write there.",
        "Turn off “Show to others” on a piece to keep its title to yourself. In Settings you can leave Discover and stop the automatic feed items. Someone you block can’t see your profile or posts, message you or join a room you are in. Where you meet in someone else’s group or comments, the app hides you from each other.",
      ],
    },
    {
      heading: "Messages and reports",
      paragraphs: [
        "Messages are shown only to the people in the conversation, but they aren’t end-to-end encrypted. When someone reports content, moderators see a copy of it and which account reported it. That copy stays, even if the content is deleted, until its author deletes their account. A room’s chat is deleted when the room closes.",
      ],
    },
    {
      heading: "Microphone, camera and notifications",
      paragraphs: [
        "The tuner analyzes sound on your phone and stores none of it. The microphone and camera record only when you start a recording or take a profile photo.",
        "If you allow notifications, we store a token that identifies your phone so that we can deliver them. Signing out stops them.",
      ],
    },
    {
      heading: "Where it is stored",
      paragraphs: [
        "Your data is stored with Google Firebase, and a copy of your recent practice stays on your phone so that it works offline. Sign-in codes pass through our email provider, and notifications, with the start of a message, through Apple’s or Google’s delivery service. For a passkey we store only its public key.",
        "To limit abuse we keep hashes of your email and IP addresses for about two days after a sign-in attempt. Firebase also keeps request logs for a limited time.",
      ],
    },
    {
      heading: "Export and deletion",
      paragraphs: [
        "In Settings, under Your data, you can export your data or delete your account. The export lists your recordings without their audio and video. If you can’t sign in, write to us and we will delete the account for you.",
        "Deleting stops sign-in and hides your profile and posts at once. Your records, messages and files are erased within 30 days, and your direct conversations are erased for both people. Reports you made and moderators’ decisions are kept without your identity or your words.",
      ],
    },
  ],
};
