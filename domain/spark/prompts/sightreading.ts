import { ADVANCED_LEVELS, EARLY_LEVELS, type PromptGroup } from "@/domain/spark/promptGroup";

export const SIGHTREADING_PROMPTS: PromptGroup[] = [
  {
    family: null,
    levels: null,
    prompts: [
      {
        title: "Thirty seconds to look",
        minutes: 5,
        body: "Scan eight new bars for the meter, the patterns and the hardest spot. Then go once, without stopping.",
      },
      {
        title: "Rhythm first",
        minutes: 5,
        body: "Clap and count a line that you have never seen. Add the notes once the rhythm feels easy.",
      },
      {
        title: "Keep the pulse",
        minutes: 6,
        body: "Read something new with a slow metronome. If a note gets away, let it go and meet the next downbeat.",
      },
      {
        title: "One beat ahead",
        minutes: 6,
        body: "Read an easy line with your eyes a beat ahead of the sound. Go as slowly as that takes.",
      },
      {
        title: "Easy on purpose",
        minutes: 8,
        body: "Read three short pieces well below your level. Make them sound like music on the first try.",
      },
      {
        title: "Spot the repeats",
        minutes: 5,
        body: "Before reading a new page, find every bar that comes back. See how little is really new.",
      },
      {
        title: "Take a snapshot",
        minutes: 5,
        body: "Look at one new bar for five seconds, cover it and perform it. Carry on for eight bars.",
      },
      {
        title: "Only the downbeats",
        minutes: 5,
        body: "Read just the first beat of each bar, in time. Add another beat on each pass.",
      },
      {
        title: "Markings included",
        minutes: 6,
        body: "Read eight easy bars with every dynamic and accent. Let the expression matter more than the notes.",
      },
      {
        title: "Silent first reading",
        minutes: 5,
        body: "Hear four new bars in your head while you tap the pulse. Then find out how close you were.",
      },
      {
        title: "Twice, then turn the page",
        minutes: 8,
        body: "Read a short piece, name one thing to change, and read it once more. Then move on to another.",
      },
    ],
  },
  {
    family: null,
    levels: EARLY_LEVELS,
    prompts: [
      {
        title: "Count the rests aloud",
        minutes: 5,
        body: "Find a new line with plenty of rests. Say their counts out loud and enter right on time.",
      },
      {
        title: "Last bar first",
        minutes: 5,
        body: "Read a familiar page one bar at a time from the bottom up. It makes old notes new again.",
      },
      {
        title: "Eyes on the page",
        minutes: 5,
        body: "Read four simple bars without looking away from the music. Trust your body to find the way.",
      },
    ],
  },
  {
    family: null,
    levels: ADVANCED_LEVELS,
    prompts: [
      {
        title: "An uneven meter",
        minutes: 8,
        body: "Read something in five or seven. Mark the groups of two and three before you begin.",
      },
      {
        title: "Someone else’s music",
        minutes: 10,
        body: "Read a page written for another instrument. Adapt what you must, and keep the pulse.",
      },
      {
        title: "At tempo, in outline",
        minutes: 8,
        body: "Read a hard page at its real tempo. Keep the shape and the downbeats, and leave out what you need to.",
      },
    ],
  },
  {
    family: "bowed",
    levels: null,
    prompts: [
      {
        title: "Read the bowings",
        minutes: 6,
        body: "Bow eight new bars in the air, slurs included. Then play them and keep every bow direction.",
      },
    ],
  },
  {
    family: "plucked",
    levels: null,
    prompts: [
      {
        title: "Stay in one position",
        minutes: 6,
        body: "Find the highest and lowest notes of a new melody. Plan where your hand will sit before you begin.",
      },
    ],
  },
  {
    family: "keyboard",
    levels: null,
    prompts: [
      {
        title: "Outer voices",
        minutes: 8,
        body: "Read only the top and bottom lines of a hymn or chorale. Follow the intervals and keep your eyes up.",
      },
    ],
  },
  {
    family: "woodwind",
    levels: null,
    prompts: [
      {
        title: "Finger it silently",
        minutes: 6,
        body: "Finger eight new bars in time, without blowing. Mark two breaths, then play them.",
      },
    ],
  },
  {
    family: "brass",
    levels: null,
    prompts: [
      {
        title: "Hear the first note",
        minutes: 6,
        body: "Sing the opening of each new phrase while you finger it. Then play it, knowing where it sits.",
      },
    ],
  },
  {
    family: "voice",
    levels: null,
    prompts: [
      {
        title: "Find your way from do",
        minutes: 6,
        body: "Sound the key note, then sing a new melody on solfège or numbers. Check your pitch only at the end.",
      },
    ],
  },
  {
    family: "percussion",
    levels: null,
    prompts: [
      {
        title: "Read over a pulse",
        minutes: 6,
        body: "Keep quarter notes in one foot while you read a new line of rhythms. Count aloud throughout.",
      },
    ],
  },
];
