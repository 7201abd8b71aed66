import { counted } from "../common/wording";
import { nameKey } from "../guests/names";
import type { Guest } from "../guests/schemas";
import { quoted, RowProblem, withoutZeros } from "./cells";
import { GUEST_DETAILS, type GuestLine, type ListedDetails } from "./guest-cells";
import { sift, type Sifted } from "./layout";
import type { ListedPlan } from "./plan-cells";

// Each row is compared with each plan that its guest holds.
const MAX_PLANS_EACH = 5000;

export interface Digested {
  /** A checksum of what a file last said. A row that says the same again is old news, and undoes no later edit. */
  importDigest: number | null;
}

export type KnownGuest = Pick<Guest, "id" | keyof ListedDetails> & Digested;

/** One person: their record if they have one, and all that the file's rows say of them. */
export interface Person {
  known?: KnownGuest;
  firstRow?: number;
  details: ListedDetails;
  plans: ListedPlan[];
}

type Identity = Partial<Record<keyof ListedDetails, string | null>>;

/** A record that has since been merged into the guest named here. */
export type FormerIdentity = Identity & { guestId: string };

const numberKey = ({ memberNumber }: Identity): string => memberNumber?.toUpperCase() ?? "";
const personKey = ({ name }: Identity): string => nameKey(name ?? "").replaceAll("’", "'");

/** Families share an email or phone, so each only counts with a name. So does a number that may have lost zeros. */
function contactKeys(identity: Identity): string[] {
  const name = personKey(identity);
  return [identity.email, identity.phone, withoutZeros(numberKey(identity))]
    .filter(Boolean)
    .map((contact) => `${name}\n${contact}`);
}

const namedKeys = (identity: Identity): string[] => [
  ...contactKeys(identity),
  `${personKey(identity)}\n${identity.qrCode}`,
];

class Register {
  private readonly byNumber = new Map<string, Person>();
  private readonly byCode = new Map<string, Person>();
  private readonly byContact = new Map<string, Person[]>();
  private readonly byFormerKey = new Map<string, Person | undefined>();
  private readonly listedNumbers: Set<string>;

  constructor(guests: KnownGuest[], formerIdentities: FormerIdentity[], lines: GuestLine[]) {
    this.listedNumbers = new Set(lines.map(numberKey).filter(Boolean));
    const byId = new Map(guests.map((known) => [known.id, { known, details: {}, plans: [] }]));
    byId.forEach((person) => this.index(person, person.known));
    for (const former of formerIdentities) {
      for (const key of [numberKey(former), ...namedKeys(former)]) this.byFormerKey.set(key, byId.get(former.guestId));
    }
  }

  /** Adds a row to the person it is about. Where rows differ on a detail, the first stands. */
  enter(line: GuestLine): Person {
    const found = this.byNumber.get(numberKey(line)) ?? this.findByName(line);
    const mergedInto = found ? undefined : this.findMerged(line);
    if (mergedInto) {
      // The merge settled the guest's details, so the duplicate's row speaks only of a plan.
      if (line.plan) mergedInto.plans.push(line.plan);
      return mergedInto;
    }

    const person = found ?? { details: {}, plans: [] };
    this.refuseClashes(person, line);
    person.firstRow ??= line.row;
    for (const detail of GUEST_DETAILS) person.details[detail] ??= line[detail];
    if (line.plan) person.plans.push(line.plan);
    this.index(person, line);
    return person;
  }

  private index(person: Person, identity: Identity): void {
    if (identity.memberNumber) this.byNumber.set(numberKey(identity), person);
    if (identity.qrCode) this.byCode.set(identity.qrCode, person);
    for (const key of contactKeys(identity)) {
      const namesakes = this.byContact.get(key) ?? [];
      // A few are enough to show that a row is ambiguous, and thousands would make every search slow.
      if (namesakes.length < 10 && !namesakes.includes(person)) this.byContact.set(key, [...namesakes, person]);
    }
  }

  private findByName(line: GuestLine): Person | undefined {
    if (!line.name) return undefined;
    // A parent and child can share a name and a contact. Two numbers in the file make them two people.
    const isFree = ({ details, known }: Person): boolean =>
      !line.memberNumber || !(details.memberNumber || this.listedNumbers.has(numberKey(known ?? {})));

    const holder = this.byCode.get(line.qrCode ?? "");
    if (holder && isFree(holder) && personKey(holder.known ?? holder.details) === personKey(line)) return holder;

    const found = new Set(contactKeys(line).flatMap((key) => this.byContact.get(key)?.filter(isFree) ?? []));
    if (found.size > 1)
      throw new RowProblem("Several guests have this name and contact. Give the right member number.");
    return [...found][0];
  }

  private findMerged(line: GuestLine): Person | undefined {
    const keys = line.memberNumber ? [numberKey(line)] : namedKeys(line);
    return keys.map((key) => this.byFormerKey.get(key)).find(Boolean);
  }

  private refuseClashes(person: Person, line: GuestLine): void {
    const { known, firstRow, details } = person;
    const { name, memberNumber, qrCode, email, phone } = line;
    if (!known && !firstRow) {
      if (!name && memberNumber)
        throw new RowProblem(`It has no name, and no guest has number ${quoted(memberNumber)}.`);
      if (!name) throw new RowProblem("It has no name and no member number.");
      if (!(memberNumber ?? qrCode ?? email ?? phone)) {
        throw new RowProblem(`${quoted(name)} needs an email, a phone, a member number or a barcode.`);
      }
    }
    if (name && details.name && personKey(details) !== personKey(line)) {
      throw new RowProblem(`Row ${firstRow} gives the same member number to ${quoted(details.name)}.`);
    }
    if (line.plan && person.plans.length === MAX_PLANS_EACH) {
      throw new RowProblem(`A file can have at most ${counted(MAX_PLANS_EACH, "plan")} for one guest.`);
    }
    if (!qrCode) return;
    if ((this.byCode.get(qrCode) ?? person) !== person) {
      throw new RowProblem(`Another guest has the barcode ${quoted(qrCode)}.`);
    }
    if ((details.qrCode ?? qrCode) !== qrCode) throw new RowProblem("An earlier row gives this guest another barcode.");
  }
}

/** Works out who each row is: by member number, or else by name together with a barcode or contact. */
export function identifyPeople(
  lines: GuestLine[],
  guests: KnownGuest[],
  formerIdentities: FormerIdentity[] = [],
): Sifted<Person> {
  const register = new Register(guests, formerIdentities, lines);
  // Rows with both a name and a number go first, so that the others find their person wherever they stand.
  const isFull = ({ name, memberNumber }: GuestLine): boolean => Boolean(name && memberNumber);
  const ordered = [...lines.filter(isFull), ...lines.filter((line) => !isFull(line))];
  const { rows, problems } = sift(ordered, (line) => register.enter(line));
  return { rows: [...new Set(rows)], problems };
}
