import { ADVANCED_LEVELS, EARLY_LEVELS, type PromptGroup } from "@/domain/spark/promptGroup";

export const TECHNIQUE_PROMPTS: PromptGroup[] = [
  {
    family: null,
    levels: null,
    prompts: [
      {
        title: "Long, short, long, short",
        minutes: 8,
        body: "Take an uneven passage in dotted rhythms, then reverse them. Finish with the rhythm as written.",
      },
      {
        title: "Just the join",
        minutes: 6,
        body: "Find the two notes where a passage trips. Make that move easy, then add one note on either side.",
      },
      {
        title: "Build it from the end",
        minutes: 8,
        body: "Begin with the last beat of a tricky line. Add the beat before it, and keep going until you have it all.",
      },
      {
        title: "Three calm repeats",
        minutes: 6,
        body: "Choose one bar and a tempo that feels almost too easy. Aim for three calm repeats in a row.",
      },
      {
        title: "Two steps up, one back",
        minutes: 10,
        body: "After a clean repeat, raise the metronome by 8. After the next, lower it by 4. Stop before it feels tight.",
      },
      {
        title: "Half the effort",
        minutes: 5,
        body: "Repeat a passage with half the physical effort. Halve it again, and notice how much sound remains.",
      },
      {
        title: "Watch yourself once",
        minutes: 6,
        body: "Use a mirror or a short video for one exercise. Find one movement that the music doesn’t need.",
      },
      {
        title: "Move the accent",
        minutes: 7,
        body: "In a run of even notes, accent every first note, then every second, third and fourth. Then none.",
      },
    ],
  },
  {
    family: null,
    levels: EARLY_LEVELS,
    prompts: [
      {
        title: "Stop, prepare, go",
        minutes: 6,
        body: "Pause before each difficult note and get completely ready. Shorten the pause until it disappears.",
      },
      {
        title: "Endings count too",
        minutes: 5,
        body: "Take one line and give every note and rest its full length. Decide exactly where each one ends.",
      },
    ],
  },
  {
    family: null,
    levels: ADVANCED_LEVELS,
    prompts: [
      {
        title: "Short bursts at tempo",
        minutes: 8,
        body: "Take one beat of a fast passage at full speed and land on the next note. Rest, then link two beats.",
      },
      {
        title: "Slow, with fast motions",
        minutes: 10,
        body: "Take a quick passage at half tempo using only the small motions that you will need at full speed.",
      },
    ],
  },
  {
    family: "bowed",
    levels: null,
    prompts: [
      {
        title: "Invisible bow changes",
        minutes: 6,
        body: "On one note, change bow with soft fingers and a steady speed. Try to hide the turn at both ends.",
      },
      {
        title: "The bow’s part alone",
        minutes: 8,
        body: "Play a hard passage on open strings, with its real rhythm and crossings. Then bring the left hand back.",
      },
      {
        title: "Tune against a drone",
        minutes: 8,
        body: "Hold the key note as a drone and play a slow scale over it. Wait on each note until it settles.",
      },
    ],
  },
  {
    family: "bowed",
    levels: EARLY_LEVELS,
    prompts: [
      {
        title: "A straight path",
        minutes: 5,
        body: "Watch in a mirror as you draw whole bows. Keep the bow parallel to the bridge from frog to tip.",
      },
      {
        title: "A soft left thumb",
        minutes: 5,
        body: "Play a short scale and tap your left thumb between notes. Use just enough finger weight for a clear tone.",
      },
    ],
  },
  {
    family: "bowed",
    levels: ADVANCED_LEVELS,
    prompts: [
      {
        title: "Unhurried shifts",
        minutes: 8,
        body: "Slide one shift slowly on a light finger, hearing the whole distance. Speed it up and keep the release.",
      },
      {
        title: "Vibrato in rhythm",
        minutes: 8,
        body: "At 60, give each beat two, three, four, then six oscillations. Carry them across a change of finger.",
      },
    ],
  },
  {
    family: "plucked",
    levels: null,
    prompts: [
      {
        title: "Quiet the other strings",
        minutes: 6,
        body: "Play a line slowly and listen for strings that ring by accident. Decide who will stop each one.",
      },
      {
        title: "Skip a string",
        minutes: 6,
        body: "Alternate between two strings that aren’t neighbors. Keep the motion small and the volume equal.",
      },
      {
        title: "No gaps in the melody",
        minutes: 7,
        body: "Play eight notes so that each rings right up to the next. Slow down until both hands agree.",
      },
    ],
  },
  {
    family: "plucked",
    levels: EARLY_LEVELS,
    prompts: [
      {
        title: "Land together",
        minutes: 6,
        body: "Move between two chord shapes in silence. Form the next one in the air and land every finger at once.",
      },
      {
        title: "Fingers stay close",
        minutes: 5,
        body: "Play a slow scale with your resting fingers hovering near the strings. Smaller moves come first, speed later.",
      },
    ],
  },
  {
    family: "plucked",
    levels: ADVANCED_LEVELS,
    prompts: [
      {
        title: "One voice in front",
        minutes: 8,
        body: "Repeat an arpeggio and bring out a different string each time. Keep all the others in the background.",
      },
      {
        title: "Silent position changes",
        minutes: 8,
        body: "Loop your widest shift. Look ahead, release fully and arrive with no squeak or buzz.",
      },
    ],
  },
  {
    family: "keyboard",
    levels: null,
    prompts: [
      {
        title: "A quiet thumb",
        minutes: 6,
        body: "Loop the notes around each thumb crossing in a scale. Move the thumb early so that there is no bump.",
      },
      {
        title: "Block the broken chords",
        minutes: 7,
        body: "Play a running passage as solid chords, one per hand position. Then unfold it again.",
      },
      {
        title: "Arrive early",
        minutes: 6,
        body: "Take one leap. Move quickly, touch the new keys in silence, and only then play them.",
      },
    ],
  },
  {
    family: "keyboard",
    levels: EARLY_LEVELS,
    prompts: [
      {
        title: "One smooth, one short",
        minutes: 6,
        body: "Play five notes legato in one hand and staccato in the other. Go slowly, then trade roles.",
      },
      {
        title: "Choose a fingering",
        minutes: 7,
        body: "Pencil in the fingering for four awkward bars. Play them five times exactly that way.",
      },
    ],
  },
  {
    family: "keyboard",
    levels: ADVANCED_LEVELS,
    prompts: [
      {
        title: "Follow the inner voice",
        minutes: 10,
        body: "Sing a middle voice while you play the others. Then play everything and keep hearing that line.",
      },
      {
        title: "Measured trills",
        minutes: 6,
        body: "Trill with 2–3, 1–3 and 3–4 in fours, then sixes. Stay close to the keys with a free forearm.",
      },
    ],
  },
  {
    family: "woodwind",
    levels: null,
    prompts: [
      {
        title: "A lighter tongue",
        minutes: 6,
        body: "Repeat one note on a steady stream of air, thinking “doo.” Use less tongue on every round.",
      },
      {
        title: "Across the registers",
        minutes: 6,
        body: "Slur slowly over a register change. Keep the air steady and let the fingers move as one.",
      },
      {
        title: "Slur two, tongue two",
        minutes: 7,
        body: "Play a scale all slurred, then two slurred and two tongued. Keep the same full sound for both.",
      },
    ],
  },
  {
    family: "woodwind",
    levels: EARLY_LEVELS,
    prompts: [
      {
        title: "Fingers near home",
        minutes: 5,
        body: "Play a slow scale at a mirror. Lift each finger only as far as the note needs.",
      },
      {
        title: "Plan your breaths",
        minutes: 5,
        body: "Mark every breath in eight bars. Take each one in time, low and quiet, before you run out.",
      },
    ],
  },
  {
    family: "woodwind",
    levels: ADVANCED_LEVELS,
    prompts: [
      {
        title: "Taper in tune",
        minutes: 8,
        body: "Fade a high note to nothing over eight counts beside the tuner. Keep the pitch level as it goes.",
      },
      {
        title: "Wide, seamless slurs",
        minutes: 8,
        body: "Slur from one low note to ever wider intervals. Hear the upper note and voice it before you move.",
      },
    ],
  },
  {
    family: "brass",
    levels: null,
    prompts: [
      {
        title: "Sing, buzz, play",
        minutes: 7,
        body: "Sing a short phrase, buzz it on the mouthpiece, then play it. Let your ear lead each step.",
      },
      {
        title: "Matching fronts",
        minutes: 6,
        body: "Tongue eight quarter notes on one pitch. Give each the same clear start, then try it a step higher.",
      },
      {
        title: "Quick hands, slow notes",
        minutes: 6,
        body: "Play a slow scale and move the valves or slide at the last instant. The air never waits for them.",
      },
    ],
  },
  {
    family: "brass",
    levels: EARLY_LEVELS,
    prompts: [
      {
        title: "Blow the phrase first",
        minutes: 5,
        body: "Blow a phrase as plain air, with its tonguing. Then play it with that same easy flow.",
      },
      {
        title: "One step higher",
        minutes: 6,
        body: "Slur up a scale to your highest comfortable note, with light pressure. Rest for as long as you played.",
      },
    ],
  },
  {
    family: "brass",
    levels: ADVANCED_LEVELS,
    prompts: [
      {
        title: "Even out the “ka”",
        minutes: 7,
        body: "Play a line with “ka” alone, then “ka-ta,” then “ta-ka.” Stay slow until they sound the same.",
      },
      {
        title: "Soft entrances",
        minutes: 7,
        body: "Take the mouthpiece away, count a bar and enter softly on an upper note. Rest well between five tries.",
      },
    ],
  },
  {
    family: "voice",
    levels: null,
    prompts: [
      {
        title: "Vowels only",
        minutes: 7,
        body: "Sing a phrase on its vowels alone. Then drop the consonants in without breaking the line.",
      },
      {
        title: "A clean first moment",
        minutes: 5,
        body: "Sing five short notes on “ah,” with breath and sound starting together. Neither breathy nor pressed.",
      },
      {
        title: "Through the bridge",
        minutes: 6,
        body: "Slide slowly on “ng” across the place where your voice changes gear. Go lighter as you pass it.",
      },
    ],
  },
  {
    family: "voice",
    levels: EARLY_LEVELS,
    prompts: [
      {
        title: "Aim, then sing",
        minutes: 5,
        body: "Sound a note, hear it silently, then sing it without sliding up. Check a few with the tuner.",
      },
      {
        title: "Say it, then sing it",
        minutes: 6,
        body: "Speak one line as if to the back row. Sing it with the same clear words and easy throat.",
      },
    ],
  },
  {
    family: "voice",
    levels: ADVANCED_LEVELS,
    prompts: [
      {
        title: "Messa di voce",
        minutes: 7,
        body: "On one easy pitch, grow from soft to full and back. Keep the vowel and the pitch still.",
      },
      {
        title: "Light, clean runs",
        minutes: 8,
        body: "Sing a run staccato, then in dotted rhythms, then legato. Keep every pitch clear without adding an “h.”",
      },
    ],
  },
  {
    family: "percussion",
    levels: null,
    prompts: [
      {
        title: "The second stroke",
        minutes: 6,
        body: "Play slow doubles and make the second note as strong as the first. Speed up only while they match.",
      },
      {
        title: "Tall accents, low taps",
        minutes: 6,
        body: "Accent one note in every four. Stop low after the accent so that the taps stay quiet.",
      },
      {
        title: "Lead with the other hand",
        minutes: 7,
        body: "Start a familiar pattern with your weaker hand. Stay slow until it feels as settled as the original.",
      },
    ],
  },
  {
    family: "percussion",
    levels: EARLY_LEVELS,
    prompts: [
      {
        title: "Bury the click",
        minutes: 5,
        body: "Play quarter notes at 70, so close to the metronome that the click seems to vanish.",
      },
      {
        title: "Matching flams",
        minutes: 5,
        body: "Start with one hand low and one high, and let both fall. Switch sides and match the spacing.",
      },
    ],
  },
  {
    family: "percussion",
    levels: ADVANCED_LEVELS,
    prompts: [
      {
        title: "A seamless roll",
        minutes: 8,
        body: "Roll from very soft to full and back over sixteen counts. Change hand speed without showing the pulse.",
      },
      {
        title: "Up the subdivisions",
        minutes: 8,
        body: "At 50, go from two notes per beat up to eight and back. Give the fives and sevens extra time.",
      },
    ],
  },
];
