import { ADVANCED_LEVELS, EARLY_LEVELS, type PromptGroup } from "@/domain/spark/promptGroup";

export const REPERTOIRE_PROMPTS: PromptGroup[] = [
  {
    family: null,
    levels: null,
    prompts: [
      {
        title: "Visit an old friend",
        minutes: 10,
        body: "Go through {piece} once without stopping. Notice what has stayed with you.",
      },
      {
        title: "Begin at the end",
        minutes: 8,
        body: "Start with the last eight bars of {piece}. Make the ending feel like the safest part.",
      },
      {
        title: "The first ten seconds",
        minutes: 5,
        body: "Hear the tempo and mood of {piece} in silence, then begin. Try the opening three times.",
      },
      {
        title: "Four bars, well kept",
        minutes: 8,
        body: "Find the least settled four bars of {piece}. Give them your full attention.",
      },
      {
        title: "Where is it going?",
        minutes: 7,
        body: "Choose one phrase of {piece}. Find its most important note and lead everything toward it.",
      },
      {
        title: "Read it like a letter",
        minutes: 6,
        body: "Look through {piece} in silence. Find one marking or detail that you had stopped noticing.",
      },
      {
        title: "Be your own audience",
        minutes: 10,
        body: "Record a minute of {piece}. Listen back for two things you like and one to try next.",
      },
      {
        title: "Three ways in",
        minutes: 8,
        body: "Pick three starting points in {piece}, none of them the beginning. Start cold from each.",
      },
      {
        title: "Mind the seams",
        minutes: 8,
        body: "Find where two sections of {piece} meet. Loop the two bars on either side.",
      },
      {
        title: "In slow motion",
        minutes: 10,
        body: "Take a section of {piece} at half tempo, with all of its expression intact.",
      },
      {
        title: "Give it three words",
        minutes: 6,
        body: "Describe the mood of {piece} in three words. Make each one audible in a single phrase.",
      },
      {
        title: "Borrow one idea",
        minutes: 10,
        body: "Listen to someone else perform {piece}. Try one of their choices for yourself.",
      },
    ],
  },
  {
    family: null,
    levels: EARLY_LEVELS,
    prompts: [
      {
        title: "Louds and softs",
        minutes: 6,
        body: "Find the quietest and fullest moments of {piece}. Make the difference twice as clear.",
      },
      {
        title: "Two bars by heart",
        minutes: 7,
        body: "Learn two bars of {piece} from memory. Look, look away, try, and check.",
      },
      {
        title: "One tempo throughout",
        minutes: 8,
        body: "Find the tempo at which the hardest bar of {piece} feels easy. Take the whole section there.",
      },
    ],
  },
  {
    family: null,
    levels: ADVANCED_LEVELS,
    prompts: [
      {
        title: "Argue the other side",
        minutes: 10,
        body: "Take a passage of {piece} with the opposite of your usual phrasing. Keep whatever convinces you.",
      },
      {
        title: "Rehearse it in your head",
        minutes: 8,
        body: "Imagine a page of {piece} in real time, every sound and motion. Revisit wherever it blurs.",
      },
      {
        title: "Account for the rubato",
        minutes: 10,
        body: "Take a section of {piece} strictly in time. Then put back only the freedoms that you mean.",
      },
    ],
  },
  {
    family: "bowed",
    levels: null,
    prompts: [
      {
        title: "Budget the bow",
        minutes: 8,
        body: "In one phrase of {piece}, decide where to save bow and where to spend it.",
      },
    ],
  },
  {
    family: "plucked",
    levels: null,
    prompts: [
      {
        title: "Choose your colors",
        minutes: 8,
        body: "Find a repeated phrase in {piece}. Pluck it warm the first time and bright the second.",
      },
    ],
  },
  {
    family: "keyboard",
    levels: null,
    prompts: [
      {
        title: "The left hand’s story",
        minutes: 8,
        body: "Play only the left hand of a section of {piece}. Shape it as if it were the tune.",
      },
    ],
  },
  {
    family: "woodwind",
    levels: null,
    prompts: [
      {
        title: "Breathe with the phrase",
        minutes: 8,
        body: "Try two breathing plans for a passage of {piece}. Keep the one that sounds like speech.",
      },
    ],
  },
  {
    family: "brass",
    levels: null,
    prompts: [
      {
        title: "Find the easy version",
        minutes: 8,
        body: "Play a demanding phrase of {piece} lower and softer. Rest, then bring that ease to the original.",
      },
    ],
  },
  {
    family: "voice",
    levels: null,
    prompts: [
      {
        title: "Who are you singing to?",
        minutes: 8,
        body: "Speak a verse of {piece} to one imagined person. Then sing it to them.",
      },
    ],
  },
  {
    family: "percussion",
    levels: null,
    prompts: [
      {
        title: "Speak the part",
        minutes: 8,
        body: "Say the rhythms of a section of {piece} aloud, accents included. Then play it the way you said it.",
      },
    ],
  },
];
