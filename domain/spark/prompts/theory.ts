import { ADVANCED_LEVELS, EARLY_LEVELS, type PromptGroup } from "@/domain/spark/promptGroup";

export const THEORY_PROMPTS: PromptGroup[] = [
  {
    family: null,
    levels: null,
    prompts: [
      {
        title: "Draw the map",
        minutes: 7,
        body: "Label the sections of a piece you know with letters. Notice what changes when one returns.",
      },
      {
        title: "Follow the bass",
        minutes: 6,
        body: "Listen to a favorite recording and hum only its lowest line. Notice when it steps and when it leaps.",
      },
      {
        title: "Question and answer",
        minutes: 5,
        body: "Find two phrases that belong together. Which ending sounds open, and which sounds finished?",
      },
      {
        title: "Write down a rhythm",
        minutes: 6,
        body: "Notate two bars of rhythm from a song you know. Clap from your page to check it.",
      },
      {
        title: "Look up one word",
        minutes: 3,
        body: "Find a marking in your music that you have been guessing at. Look it up, then try it that way.",
      },
      {
        title: "Trace one idea",
        minutes: 7,
        body: "Pick a figure of three or four notes from your piece. Circle it wherever it returns, even in disguise.",
      },
      {
        title: "Conduct along",
        minutes: 5,
        body: "Put on a recording and find its meter. Conduct the pattern through one whole section.",
      },
    ],
  },
  {
    family: null,
    levels: EARLY_LEVELS,
    prompts: [
      {
        title: "Find the home note",
        minutes: 4,
        body: "Hum a simple tune and stop just before the end. The note that you long for is probably its tonic.",
      },
      {
        title: "Major, then minor",
        minutes: 5,
        body: "Sing or play the first five notes of a major scale. Lower the third and listen to the mood change.",
      },
      {
        title: "Name three intervals",
        minutes: 5,
        body: "Choose three leaps in a melody. Count the letter names from one note to the next, then hum each leap.",
      },
      {
        title: "Spell three chords",
        minutes: 6,
        body: "Build triads on the first, fourth and fifth notes of C major. Find the notes that they share.",
      },
      {
        title: "Three twos or two threes",
        minutes: 4,
        body: "Clap six even notes with an accent on every second one, then every third. That is 3/4 and 6/8.",
      },
      {
        title: "Around the circle",
        minutes: 6,
        body: "Start on C and go up a fifth, four times. Write each key signature and spot the new sharp.",
      },
      {
        title: "What the dot does",
        minutes: 4,
        body: "Tap eighth notes and say a dotted quarter and an eighth over them. Then find that rhythm in your music.",
      },
    ],
  },
  {
    family: null,
    levels: ADVANCED_LEVELS,
    prompts: [
      {
        title: "Name the cadences",
        minutes: 8,
        body: "Label each cadence on one page. Decide which is the strongest, and let the others lead to it.",
      },
      {
        title: "Find the pivot",
        minutes: 8,
        body: "Find a change of key in a piece you know. Which chord belongs to both keys, and which note gives it away?",
      },
      {
        title: "Thirds and sevenths",
        minutes: 8,
        body: "Hum a line through a ii–V–I using only thirds and sevenths. Move as little as you can, in three keys.",
      },
      {
        title: "One tonic, three modes",
        minutes: 7,
        body: "Sing or play Dorian, Lydian and Mixolydian from the same note. Linger on the note that colors each.",
      },
      {
        title: "Down to the skeleton",
        minutes: 10,
        body: "Reduce eight bars to one or two notes each. Put the rest back and keep hearing that long line.",
      },
      {
        title: "Lean on the dissonance",
        minutes: 8,
        body: "Mark the suspensions and appoggiaturas in a slow melody. Give each some weight and ease off as it resolves.",
      },
      {
        title: "Four bars by ear",
        minutes: 10,
        body: "Write down the melody and bass of four recorded bars. Then work out the chords between them.",
      },
    ],
  },
  {
    family: "bowed",
    levels: null,
    prompts: [
      {
        title: "Find the harmonics",
        minutes: 6,
        body: "Touch a string lightly at a half, a third and a quarter of its length. Name the note that each one gives.",
      },
    ],
  },
  {
    family: "plucked",
    levels: null,
    prompts: [
      {
        title: "One chord, three shapes",
        minutes: 7,
        body: "Play a triad with its root, third and then fifth at the bottom. Name each note as you pluck it.",
      },
    ],
  },
  {
    family: "keyboard",
    levels: null,
    prompts: [
      {
        title: "The nearest chord",
        minutes: 7,
        body: "Play I, IV, V and I, moving each finger as little as possible. Then try it in a new key.",
      },
    ],
  },
  {
    family: "woodwind",
    levels: null,
    prompts: [
      {
        title: "Outline the harmony",
        minutes: 7,
        body: "Play arpeggios on the first, fourth and fifth notes of your piece’s key. Then find them in the music.",
      },
    ],
  },
  {
    family: "brass",
    levels: null,
    prompts: [
      {
        title: "Climb the harmonic series",
        minutes: 6,
        body: "Play the easy partials of one fingering or position. Name each interval and notice how they shrink.",
      },
    ],
  },
  {
    family: "voice",
    levels: null,
    prompts: [
      {
        title: "Sing the chord",
        minutes: 5,
        body: "Sing the root, third and fifth of a major chord. Lower the third, then the fifth, and name each result.",
      },
    ],
  },
  {
    family: "percussion",
    levels: null,
    prompts: [
      {
        title: "Three against two",
        minutes: 6,
        body: "Play three even notes in one hand against two in the other, saying “not dif-fi-cult.” Then trade hands.",
      },
    ],
  },
];
