import type { University } from "@domain/accounts/university";
import type { Identity } from "@/services/session/identity";
import { createTestIdentity } from "../accounts/testLogin";

export const NORTHFIELD: University = {
  id: "northfield",
  name: "Northfield University",
  emailDomains: ["northfield.example"],
  campusCenter: { lat: 52.4508, lng: -1.9305 },
  timeZone: "Europe/London",
};

export const LAKESIDE: University = {
  id: "lakeside",
  name: "Lakeside College",
  emailDomains: ["lakeside.example"],
  campusCenter: { lat: 43.0766, lng: -89.4125 },
  timeZone: "America/Chicago",
};

/** A seeded user. The handle is also the user id. */
export interface Student {
  handle: string;
  displayName: string;
  faculty: string;
  headline: string;
  university: University;
}

function createStudents(
  university: University,
  rows: [string, string, string, string][],
): Student[] {
  return rows.map(([handle, displayName, faculty, headline]) => ({
    handle,
    displayName,
    faculty,
    headline,
    university,
  }));
}

export const MODERATOR_HANDLE = "ruth";

export const STUDENTS: Student[] = [
  ...createStudents(NORTHFIELD, [
    ["maya", "Maya Chen", "Computer Science", "Debugging by day, bouldering by night."],
    ["tomas", "Tomás Ortega", "Economics", "From Valencia. Will trade notes for oranges."],
    ["priya", "Priya Nair", "Architecture", "Usually found asleep beside a cardboard model."],
    ["jonas", "Jonas Weber", "Physics", "Telescope society treasurer. Ask me about Saturn."],
    ["amara", "Amara Okafor", "Medicine", "Third year. Runs on flashcards and plantain."],
    ["liwei", "Li Wei", "Mathematics", "Proofs, ping-pong and very hot noodles."],
    ["sofia", "Sofia Rossi", "Fine Art", "I paint the quad so you don't have to."],
    ["omar", "Omar Haddad", "Engineering", "Building a solar car, one deadline at a time."],
    ["chloe", "Chloé Martin", "Law", "Moot court on Mondays, open mic on Fridays."],
    ["kwame", "Kwame Mensah", "Music", "Drummer. Sorry to everyone in Flat 12."],
    ["hana", "Hana Sato", "Biology", "Keeper of the greenhouse key."],
    ["noah", "Noah Williams", "History", "Five-a-side captain, medieval enthusiast."],
    ["zara", "Zara Ahmed", "Psychology", "Always looking for study participants."],
    ["felix", "Felix Novak", "Film", "Shooting a short. Extras get pizza."],
    ["ines", "Inês Carvalho", "Chemistry", "It was supposed to turn blue."],
    ["dev", "Dev Patel", "Business", "Ask me about my start-up. Or don't, I'll tell you."],
    ["finn", "Finn Murphy", "Geography", "First year. Still finding the lecture halls."],
    [MODERATOR_HANDLE, "Ruth Adeyemi", "Student Services", "Here to keep the campus kind."],
  ]),
  ...createStudents(LAKESIDE, [
    ["elena", "Elena Petrova", "Marine Biology", "Happiest in a wetsuit."],
    ["marcus", "Marcus Reed", "Journalism", "Editor of the Lakeside Lantern."],
  ]),
];

/** The seeded device of a student. Its link time is before every seeded message. */
export function getSeededIdentity(handle: string): Identity {
  const student = STUDENTS.find((candidate) => candidate.handle === handle);
  if (!student) throw new Error(`handle ${handle} is not a seeded student`);
  return createTestIdentity({
    userId: handle,
    universityId: student.university.id,
    email: `${handle}@${student.university.emailDomains[0]}`,
    deviceId: `${handle}-phone`,
    linkedAt: Date.UTC(2024, 8, 16),
  });
}
