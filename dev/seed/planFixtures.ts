import type { Plan } from "@domain/plans/plan";

export interface PlanFixture extends Partial<Plan> {
  id: string;
  hostId: string;
  /** Days after the coming evening, and the local hour. Omitted for a plan that is running. */
  start?: [dayOffset: number, hour: number];
  durationHours: number;
  /** Metres north of the campus centre. */
  pinOffset?: number;
  /** Sender and text, oldest first. */
  messages?: [string, string][];
}

function splitHandles(handles: string): string[] {
  return handles.split(" ");
}

export const PLAN_FIXTURES: PlanFixture[] = [
  {
    id: "rooftop-social",
    hostId: "sofia",
    title: "Rooftop social",
    description:
      "Fairy lights, a borrowed sound system and the best view of the clock tower. Bring a jacket and your student card.",
    category: "party",
    start: [0, 20],
    durationHours: 4,
    placeName: "Union terrace",
    pinOffset: 400,
    capacity: 60,
    attendeeIds: splitHandles("tomas priya kwame chloe omar zara felix ines dev noah hana liwei"),
    messages: [
      ["sofia", "Doors at 8. Take the stairs behind the bar, the lift is out."],
      ["kwame", "Taking song requests until 7, then it's all me."],
    ],
  },
  {
    id: "stats-revision",
    hostId: "amara",
    title: "Stats revision",
    description: "Past papers 2023 to 2025, then whatever scares us most. Biscuits provided.",
    category: "study",
    start: [1, 14],
    durationHours: 3,
    placeName: "Library 2B",
    pinOffset: 150,
    capacity: 12,
    attendeeIds: splitHandles("maya liwei tomas zara jonas hana"),
    messages: [
      ["liwei", "Can we start with hypothesis tests? Week 6 went straight over my head."],
      ["maya", "Yes please. I'll print the 2024 paper."],
      ["amara", "I booked room 2B"],
    ],
  },
  {
    id: "pickup-game",
    hostId: "noah",
    title: "Pickup game",
    description: "Four on four, all levels. First to 21, losers buy the smoothies.",
    category: "sport",
    start: [2, 11],
    durationHours: 1.5,
    placeName: "Court 2",
    pinOffset: 900,
    capacity: 7,
    attendeeIds: splitHandles("omar kwame dev ines"),
  },
  {
    id: "open-mic",
    hostId: "chloe",
    title: "Open mic night",
    description: "Five minutes each: songs, poems, stand-up. The back room only has eight seats.",
    category: "event",
    start: [2, 19.5],
    durationHours: 2.5,
    placeName: "Arts café",
    pinOffset: 650,
    capacity: 8,
    state: "full",
    attendeeIds: splitHandles("kwame sofia felix zara priya hana noah tomas"),
  },
  {
    id: "bouldering",
    hostId: "maya",
    title: "Bouldering for beginners",
    description: "Never climbed? Perfect. Shoes are £3 to hire and I'll show you the easy routes.",
    category: "sport",
    start: [3, 18],
    durationHours: 2,
    placeName: "Sports centre wall",
    pinOffset: 1200,
    capacity: 8,
    attendeeIds: splitHandles("priya jonas omar sofia liwei"),
    messages: [
      ["maya", "Meet at reception. Wear something you can stretch in!"],
      ["priya", "How high does it go? Asking for a friend (me)."],
      ["maya", "Four metres, over very soft mats."],
    ],
  },
  {
    id: "plant-swap",
    hostId: "hana",
    title: "Plant swap",
    description: "Bring a cutting, take a cutting. Jam jars welcome.",
    category: "other",
    start: [4, 9],
    durationHours: 2,
    placeName: "Biology greenhouse",
    attendeeIds: splitHandles("ines amara"),
  },
  {
    id: "paella-night",
    hostId: "tomas",
    title: "Paella night",
    description: "My grandmother's recipe. No chorizo, don't ask.",
    category: "party",
    start: [5, 19],
    durationHours: 4,
    placeName: "Flat 12",
    capacity: 6,
    visibility: "friends",
    attendeeIds: splitHandles("maya priya noah"),
  },
  {
    id: "stargazing",
    hostId: "jonas",
    title: "Saturn through the big telescope",
    description: "The minibus leaves the physics car park half an hour before. Dress warmly.",
    category: "event",
    start: [8, 21],
    durationHours: 3,
    placeName: "Hill Farm observatory",
    pinOffset: 11_000,
    capacity: 15,
  },
  {
    id: "silent-study",
    hostId: "zara",
    title: "Silent study sprint",
    description: "Fifty minutes on, ten off, phones in the box.",
    category: "study",
    durationHours: 3,
    placeName: "Reading room",
    pinOffset: 200,
    attendeeIds: splitHandles("ines chloe"),
  },
  {
    id: "lawn-cinema",
    hostId: "felix",
    title: "Cinema on the lawn",
    description: "Student shorts on a bedsheet. Bring a blanket.",
    category: "event",
    start: [3, 20],
    durationHours: 2,
    placeName: "Main quad",
    state: "cancelled",
    attendeeIds: splitHandles("maya sofia dev"),
    messages: [["felix", "Rain all evening, and the projector can't swim. Sorry, everyone."]],
  },
  {
    id: "pub-quiz",
    hostId: "tomas",
    title: "Pub quiz",
    description: "We need somebody who knows about sport.",
    category: "other",
    start: [-3, 19],
    durationHours: 3,
    placeName: "The Old Bell",
    state: "past",
    attendeeIds: splitHandles("maya amara liwei priya jonas"),
    messages: [["tomas", "Second place! Rematch next week."]],
  },
];
