import { z } from 'zod';

/** A face by its item and its centre, in hundredths. Any device or model finds it there again. */
const mark = z.tuple([z.string(), z.number(), z.number()]);
export type Mark = z.infer<typeof mark>;

/** What the user has said about faces. It holds no embedding. */
export const choicesSchema = z.looseObject({
  people: z.array(
    z.looseObject({ id: z.string(), name: z.string().nullable(), marks: z.array(mark) }),
  ),
  removed: z.array(mark),
});
export type Choices = z.infer<typeof choicesSchema>;

export type Choice =
  /** These faces, and all who were known by the `absorbs` ids, are this person. */
  | { kind: 'person'; id: string; name: string | null; marks: Mark[]; absorbs: string[] }
  | { kind: 'remove'; mark: Mark };

function distinct(marks: Mark[]): Mark[] {
  return [...new Map(marks.map((one) => [one.join(), one])).values()];
}

/** Making the same choice twice changes nothing. */
export function withChoice(choices: Choices, choice: Choice): Choices {
  if (choice.kind === 'remove')
    return { ...choices, removed: distinct([...choices.removed, choice.mark]) };
  const { id, name, absorbs } = choice;
  const isJoined = (person: { id: string }): boolean =>
    person.id === id || absorbs.includes(person.id);
  const earlier = choices.people.filter(isJoined).flatMap((person) => person.marks);
  const person = { id, name, marks: distinct([...earlier, ...choice.marks]) };
  return { ...choices, people: [...choices.people.filter((other) => !isJoined(other)), person] };
}
