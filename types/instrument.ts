import { z } from "zod";

export const INSTRUMENT_FAMILIES = [
  "bowed",
  "plucked",
  "keyboard",
  "woodwind",
  "brass",
  "voice",
  "percussion",
] as const;
export type InstrumentFamily = (typeof INSTRUMENT_FAMILIES)[number];

/** By id. The 12 most common instruments come first, then the others alphabetically. Profiles store the ids. */
export const INSTRUMENTS = {
  piano: { name: "Piano", family: "keyboard" },
  violin: { name: "Violin", family: "bowed" },
  guitar: { name: "Guitar", family: "plucked" },
  voice: { name: "Voice", family: "voice" },
  cello: { name: "Cello", family: "bowed" },
  flute: { name: "Flute", family: "woodwind" },
  clarinet: { name: "Clarinet", family: "woodwind" },
  saxophone: { name: "Saxophone", family: "woodwind" },
  viola: { name: "Viola", family: "bowed" },
  trumpet: { name: "Trumpet", family: "brass" },
  drums: { name: "Drums", family: "percussion" },
  bassGuitar: { name: "Bass guitar", family: "plucked" },
  accordion: { name: "Accordion", family: "keyboard" },
  bagpipes: { name: "Bagpipes", family: "woodwind" },
  banjo: { name: "Banjo", family: "plucked" },
  bansuri: { name: "Bansuri", family: "woodwind" },
  bassClarinet: { name: "Bass clarinet", family: "woodwind" },
  bassoon: { name: "Bassoon", family: "woodwind" },
  classicalGuitar: { name: "Classical guitar", family: "plucked" },
  cornet: { name: "Cornet", family: "brass" },
  doubleBass: { name: "Double bass", family: "bowed" },
  electricGuitar: { name: "Electric guitar", family: "plucked" },
  englishHorn: { name: "English horn", family: "woodwind" },
  erhu: { name: "Erhu", family: "bowed" },
  euphonium: { name: "Euphonium", family: "brass" },
  flugelhorn: { name: "Flugelhorn", family: "brass" },
  frenchHorn: { name: "French horn", family: "brass" },
  guzheng: { name: "Guzheng", family: "plucked" },
  handDrums: { name: "Hand drums", family: "percussion" },
  harmonica: { name: "Harmonica", family: "woodwind" },
  harp: { name: "Harp", family: "plucked" },
  harpsichord: { name: "Harpsichord", family: "keyboard" },
  keyboard: { name: "Keyboard", family: "keyboard" },
  lute: { name: "Lute", family: "plucked" },
  mandolin: { name: "Mandolin", family: "plucked" },
  marimba: { name: "Marimba", family: "percussion" },
  oboe: { name: "Oboe", family: "woodwind" },
  organ: { name: "Organ", family: "keyboard" },
  oud: { name: "Oud", family: "plucked" },
  percussion: { name: "Percussion", family: "percussion" },
  piccolo: { name: "Piccolo", family: "woodwind" },
  recorder: { name: "Recorder", family: "woodwind" },
  sitar: { name: "Sitar", family: "plucked" },
  tabla: { name: "Tabla", family: "percussion" },
  timpani: { name: "Timpani", family: "percussion" },
  tinWhistle: { name: "Tin whistle", family: "woodwind" },
  trombone: { name: "Trombone", family: "brass" },
  tuba: { name: "Tuba", family: "brass" },
  ukulele: { name: "Ukulele", family: "plucked" },
  vibraphone: { name: "Vibraphone", family: "percussion" },
  violaDaGamba: { name: "Viola da gamba", family: "bowed" },
} satisfies Record<string, { name: string; family: InstrumentFamily }>;

export type InstrumentId = keyof typeof INSTRUMENTS;

export const INSTRUMENT_IDS = Object.keys(INSTRUMENTS) as InstrumentId[];

export const instrumentIdSchema = z.enum(INSTRUMENT_IDS);
