import type { Dice } from "../dice";

const FIRST_NAMES = (
  "Aisha Alfie Amelia Anton Ayumi Ben Bianca Callum Carmen Dev Eleni Elliot Farah Finn Freya Gabriel Hana Harvey Imogen Isaac " +
  "Jamal Jess Kai Keira Lars Lucía Marcus Mei Nadia Niall Olive Oscar Priya Quentin Rhys Rosa Sanjay Siobhán Tariq Tess Wanjiru Zoë"
).split(" ");

const LAST_NAMES = (
  "Abara Andersen Baptiste Bell Campbell Chen Costa Davies Dubois Evans Fernández Gallagher Gupta Hughes Ibrahim Jensen Kaur Khan " +
  "Lindqvist MacLeod Mensah Müller Nakamura Novak O'Brien Osei Patel Petrov Quinn Reyes Rossi Singh Taylor Walsh Wójcik Yilmaz"
).split(" ");

export function inventName(dice: Dice): string {
  return `${dice.pick(FIRST_NAMES)} ${dice.pick(LAST_NAMES)}`;
}
