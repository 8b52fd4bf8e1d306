import { ADVANCED_LEVELS, EARLY_LEVELS, type PromptGroup } from "@/domain/spark/promptGroup";

export const CHALLENGE_PROMPTS: PromptGroup[] = [
  {
    family: null,
    levels: null,
    prompts: [
      { title: "Play something you love", minutes: 5, body: "No fixing and no stopping. Just once through." },
      {
        title: "One take",
        minutes: 6,
        body: "Record one short piece, once. Listen as kindly as you would to a friend.",
      },
      {
        title: "An audience of one",
        minutes: 8,
        body: "Perform a minute of music for someone at home, or on a call. Tell them what to listen for.",
      },
      {
        title: "Only three sounds",
        minutes: 5,
        body: "Improvise for two minutes with just three notes or sounds. Let rhythm and silence do the rest.",
      },
      {
        title: "Catch it by ear",
        minutes: 10,
        body: "Pick a few seconds of a song you like. Listen until you can hum it, then work it out.",
      },
      {
        title: "Today’s weather",
        minutes: 5,
        body: "Look out of the window and make up a minute of music that sounds like what you see.",
      },
      {
        title: "Change the style",
        minutes: 7,
        body: "Turn a few bars you know into a lullaby, then a march, then a dance.",
      },
      {
        title: "Write four bars",
        minutes: 10,
        body: "Invent two bars that ask a question and two that answer it. Write them down or record them.",
      },
      {
        title: "As soft as you dare",
        minutes: 5,
        body: "Take a bold passage at a whisper. Keep all of its energy and clarity.",
      },
      {
        title: "Teach it aloud",
        minutes: 6,
        body: "Explain a tricky bar to an imaginary student, then demonstrate. Follow your own advice.",
      },
      {
        title: "A duet with yourself",
        minutes: 10,
        body: "Record eight steady bars. Play them back and make up a second part to go with them.",
      },
    ],
  },
  {
    family: null,
    levels: EARLY_LEVELS,
    prompts: [
      {
        title: "A new ending",
        minutes: 6,
        body: "Take a tune you know and invent its last two bars. Try three endings and keep one.",
      },
      {
        title: "Be the echo",
        minutes: 5,
        body: "Make up one bar, then repeat it exactly, but softer. Stretch to two bars when that is easy.",
      },
      {
        title: "A peek at what’s next",
        minutes: 8,
        body: "Try just the first two bars of a piece you dream of learning. Any tempo counts.",
      },
    ],
  },
  {
    family: null,
    levels: ADVANCED_LEVELS,
    prompts: [
      {
        title: "One click a bar",
        minutes: 8,
        body: "Set the metronome to mark only the downbeats. When that feels steady, hear the click as the last beat.",
      },
      {
        title: "Walk on stage",
        minutes: 10,
        body: "Leave the room, come back, take one breath and perform. Carry on through anything, right to the final silence.",
      },
      {
        title: "Three variations",
        minutes: 10,
        body: "Vary a simple theme three times: its rhythm, its register, then its character. Keep it recognizable.",
      },
    ],
  },
  {
    family: "bowed",
    levels: null,
    prompts: [
      {
        title: "All on one string",
        minutes: 7,
        body: "Play a simple tune on a single string. Enjoy the slides that it asks for.",
      },
    ],
  },
  {
    family: "plucked",
    levels: null,
    prompts: [
      {
        title: "Tune and bass together",
        minutes: 10,
        body: "Pick out a simple melody and add one bass note to each bar. Let the two ring together.",
      },
    ],
  },
  {
    family: "keyboard",
    levels: null,
    prompts: [
      {
        title: "Black keys only",
        minutes: 6,
        body: "Hold G♭ and D♭ in your left hand. Improvise above them on the black keys, where everything fits.",
      },
    ],
  },
  {
    family: "woodwind",
    levels: null,
    prompts: [
      {
        title: "Sing through the instrument",
        minutes: 7,
        body: "Copy one line from a singer you love. Match their breaths, and tongue where they have consonants.",
      },
    ],
  },
  {
    family: "brass",
    levels: null,
    prompts: [
      {
        title: "Your own fanfare",
        minutes: 6,
        body: "Invent a short fanfare on one fingering or position. Answer it softly, as if from far away.",
      },
    ],
  },
  {
    family: "voice",
    levels: null,
    prompts: [
      {
        title: "No words needed",
        minutes: 6,
        body: "Sing a verse on a single vowel. Tell its whole story with color and timing.",
      },
    ],
  },
  {
    family: "percussion",
    levels: null,
    prompts: [
      {
        title: "Play the melody",
        minutes: 7,
        body: "Play a well-known song on one surface. Use accents and tone so that a friend could name it.",
      },
    ],
  },
];
