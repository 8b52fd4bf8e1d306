import { ADVANCED_LEVELS, EARLY_LEVELS, type PromptGroup } from "@/domain/spark/promptGroup";

export const WARMUP_PROMPTS: PromptGroup[] = [
  {
    family: null,
    levels: null,
    prompts: [
      {
        title: "One sound, three ways",
        minutes: 3,
        body: "Make one sound softly, then at speaking volume, then full. Keep it just as beautiful each time.",
      },
      {
        title: "Arrive before you begin",
        minutes: 3,
        body: "Take three slow breaths. Loosen your jaw and shoulders, then start with the easiest thing you know.",
      },
      {
        title: "Half speed, full attention",
        minutes: 5,
        body: "Take a familiar exercise at half its usual tempo. Notice what happens between the notes.",
      },
      {
        title: "Find your balance",
        minutes: 3,
        body: "Rock gently side to side until your weight settles. Keep that ease through one simple exercise.",
      },
      {
        title: "Settle into the pulse",
        minutes: 4,
        body: "Set the metronome to 60. Place one note on each click, then two, then four, and come back down.",
      },
      {
        title: "A long, slow swell",
        minutes: 4,
        body: "Grow from a whisper to a full sound over eight repeated notes. Take eight more to fade away.",
      },
      {
        title: "Eyes closed, ears open",
        minutes: 4,
        body: "Go through an easy exercise with your eyes closed. Let your ears choose one thing to smooth out.",
      },
      {
        title: "Hear it first",
        minutes: 4,
        body: "Imagine your best sound for a full breath, then make it. Compare, adjust and try five more times.",
      },
    ],
  },
  {
    family: null,
    levels: EARLY_LEVELS,
    prompts: [
      {
        title: "Start from yesterday",
        minutes: 5,
        body: "Begin with four bars that went well last time. Repeat them slowly until they feel like home.",
      },
      {
        title: "Four on, four off",
        minutes: 4,
        body: "Alternate four steady notes with four beats of rest. Use every rest to let go of some tension.",
      },
    ],
  },
  {
    family: null,
    levels: ADVANCED_LEVELS,
    prompts: [
      {
        title: "Borrow from the hard part",
        minutes: 8,
        body: "Turn three notes of your hardest passage into a slow exercise. Move it around your whole range.",
      },
      {
        title: "The quietest clean start",
        minutes: 5,
        body: "Find the softest dynamic at which a note still speaks on time. Begin ten notes right there.",
      },
    ],
  },
  {
    family: "bowed",
    levels: null,
    prompts: [
      {
        title: "Slow bows, one breath each",
        minutes: 5,
        body: "Eight counts per bow on each open string. Listen for an even tone at the tip.",
      },
      {
        title: "Silent landings",
        minutes: 3,
        body: "Circle the bow through the air and land at the frog without a sound. Then draw one full stroke.",
      },
      {
        title: "Bridge to fingerboard",
        minutes: 5,
        body: "Bow one note in five lanes between the bridge and the fingerboard. Find the speed each lane likes.",
      },
      {
        title: "Let it ring",
        minutes: 5,
        body: "Play a slow scale and linger on notes that share a name with an open string. Adjust until they ring.",
      },
      {
        title: "Waves across two strings",
        minutes: 4,
        body: "Slur back and forth between two open strings. Make the motion smaller until it is barely a ripple.",
      },
    ],
  },
  {
    family: "plucked",
    levels: null,
    prompts: [
      {
        title: "Open strings, matched tone",
        minutes: 4,
        body: "Pluck each open string four times, slowly. Make every note as round as the one before it.",
      },
      {
        title: "Listen to the very end",
        minutes: 3,
        body: "Pluck one note and follow it until it is gone. Start the next at the moment the silence arrives.",
      },
      {
        title: "Touch, press, release",
        minutes: 4,
        body: "Rest on the string, lean into it, then let it go. Take a slow scale this way, one note at a time.",
      },
      {
        title: "A slow, rolling chord",
        minutes: 5,
        body: "Break one easy chord from the lowest string to the highest and back. Keep the spacing perfectly even.",
      },
      {
        title: "Warm to bright",
        minutes: 4,
        body: "Repeat a note as you move from the middle of the string toward its end. Pick your favorite color.",
      },
    ],
  },
  {
    family: "keyboard",
    levels: null,
    prompts: [
      {
        title: "Five fingers, loose wrists",
        minutes: 4,
        body: "Play five neighboring notes up and down in each hand. Let the wrist follow the fingers.",
      },
      {
        title: "Mirror hands",
        minutes: 5,
        body: "Start with both thumbs on D and move outward by half steps. Each hand mirrors the other exactly.",
      },
      {
        title: "Drop and float",
        minutes: 3,
        body: "Sink into a comfortable chord, then let the wrist lead the hand away. Repeat it in each octave.",
      },
      {
        title: "Left hand leads",
        minutes: 5,
        body: "Give your left hand a slow scale alone. Add the right and let it copy the left hand’s timing.",
      },
      {
        title: "Pass the sound along",
        minutes: 4,
        body: "Move between two notes with each pair of fingers. One key rises just as the next one speaks.",
      },
    ],
  },
  {
    family: "woodwind",
    levels: null,
    prompts: [
      {
        title: "Long tones, level line",
        minutes: 5,
        body: "Hold a comfortable note for eight counts. Step down and repeat, keeping the sound level to the end.",
      },
      {
        title: "Air before fingers",
        minutes: 3,
        body: "Breathe in for four counts and blow out for eight, without the instrument. Then play on that same air.",
      },
      {
        title: "Walk down to the bottom",
        minutes: 5,
        body: "Slur slowly from a middle note to your lowest easy one. Carry the same warmth all the way down.",
      },
      {
        title: "Start with the breath",
        minutes: 4,
        body: "Begin five notes with air alone. Then add the lightest touch of the tongue and keep the same ease.",
      },
      {
        title: "Two notes, no seam",
        minutes: 4,
        body: "Slur between neighboring notes, very slowly. Blow as if they were one long note.",
      },
    ],
  },
  {
    family: "brass",
    levels: null,
    prompts: [
      {
        title: "Easy sirens",
        minutes: 3,
        body: "Buzz gentle slides up and down on the mouthpiece. Stay in the middle and rest as long as you buzz.",
      },
      {
        title: "Warm air, low notes",
        minutes: 5,
        body: "Hold an easy note for eight counts, then move down by half steps. Think of fogging a window.",
      },
      {
        title: "Lazy lip slurs",
        minutes: 5,
        body: "Slur between two neighboring partials on each fingering or position. Keep the air moving throughout.",
      },
      {
        title: "Just say “hoo”",
        minutes: 4,
        body: "Start a middle note with breath alone, five times. Let it speak when it is ready, without pushing.",
      },
      {
        title: "Fan out from the middle",
        minutes: 6,
        body: "From your easiest note, play one step up, one down, two up, two down. Stop while it still feels easy.",
      },
    ],
  },
  {
    family: "voice",
    levels: null,
    prompts: [
      {
        title: "Lip trills, low to high",
        minutes: 4,
        body: "Bubble your lips on a slow slide up a fifth and back. Move up by half steps while it stays easy.",
      },
      {
        title: "Hum until it buzzes",
        minutes: 4,
        body: "Hum five notes downward with your teeth apart. Open to “mah” and keep the same buzz.",
      },
      {
        title: "A long, quiet hiss",
        minutes: 3,
        body: "Breathe in low and hiss for twelve even counts. Then sing one note on that same steady flow.",
      },
      {
        title: "Five vowels, one note",
        minutes: 4,
        body: "Sing “ee, eh, ah, oh, oo” on an easy pitch. Let the tongue move while the jaw stays loose.",
      },
      {
        title: "Sigh from the top",
        minutes: 3,
        body: "Slide down through your range on a light “oo,” like a contented sigh. Start a little higher each time.",
      },
    ],
  },
  {
    family: "percussion",
    levels: null,
    prompts: [
      {
        title: "Eight on a hand",
        minutes: 5,
        body: "Play eight relaxed strokes with each hand, then four, two and one. Match their height and sound.",
      },
      {
        title: "Let it bounce",
        minutes: 4,
        body: "Play slow, full strokes and let each one rebound. Use only as much effort as the motion needs.",
      },
      {
        title: "Slow paradiddles",
        minutes: 5,
        body: "Play right, left, right, right, then reverse it. With your eyes closed, both hands should sound alike.",
      },
      {
        title: "A tour of the surface",
        minutes: 4,
        body: "Play steady eighths from the center to the edge and back. Listen for where the tone opens up.",
      },
      {
        title: "Low and level",
        minutes: 4,
        body: "Play single strokes from one inch high for a minute. Rest, shake out your hands and go again.",
      },
    ],
  },
];
