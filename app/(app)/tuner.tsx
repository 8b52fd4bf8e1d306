export { TunerScreen as default } from "@/components/tuner/TunerScreen";
