import type { SeedPictureName } from "./seedMedia";

export interface SeedPost {
  /** `post-<author's handle>-<topic>`. */
  id: string;
  ageMinutes: number;
  text: string;
  pictures?: SeedPictureName[];
  video?: "concert" | "court";
  isFriendsOnly?: boolean;
  /** Handles, separated by spaces. */
  likedBy?: string;
  /** The handle and the text of each comment, oldest first. */
  comments?: [string, string][];
}

const HOUR = 60;
const DAY = 24 * HOUR;

// prettier-ignore
export const SEED_POSTS: SeedPost[] = [
  {
    id: "post-priya-tower", ageMinutes: 12, pictures: ["towerDusk"],
    text: "Studio deadline survived. The clock tower showed off for us.",
    likedBy: "maya tomas jonas amara liwei sofia omar chloe kwame hana felix zara",
    comments: [
      ["sofia", "That sky! I'm painting this tomorrow, you can't stop me."],
      ["tomas", "So you're alive. We were about to send a search party to the studio."],
      ["priya", "Alive is a strong word. Horizontal, definitely."],
      ["amara", "Proud of you. Now sleep, doctor's orders (almost)."],
    ],
  },
  {
    id: "post-jonas-labcoat", ageMinutes: 40, likedBy: "omar",
    text: "Anyone got a spare lab coat for tomorrow at nine?",
    comments: [["ines", "I have one. Ignore the blue stain, it's stable now."], ["jonas", "Lifesaver. I'll find you at the café."]],
  },
  {
    id: "post-kwame-gig", ageMinutes: 95, video: "concert", likedBy: "chloe noah felix tomas sofia",
    text: "Last night at the Union. Thank you to everyone who stayed for the encore!",
    comments: [["chloe", "My ears are still ringing and I regret nothing."]],
  },
  {
    id: "post-hana-greenhouse", ageMinutes: 3 * HOUR, pictures: ["greenhouse", "lake", "cafe"],
    text: "Greenhouse open day, a walk round the lake, then cake. A perfect field trip.",
    likedBy: "amara maya ines",
  },
  {
    id: "post-maya-route", ageMinutes: 4 * HOUR, pictures: ["climbingWall"], likedBy: "tomas priya omar noah",
    text: "The pink one in the corner finally went. Eleven sessions.",
    comments: [["omar", "Beta, please. I keep falling off the third move."], ["maya", "Left heel up, then trust it."]],
  },
  {
    id: "post-tomas-paella", ageMinutes: 5 * HOUR, isFriendsOnly: true, likedBy: "maya priya",
    text: "My mum sent saffron. Paella at mine on Sunday, bring a fork and an opinion.",
  },
  {
    id: "post-dev-startup", ageMinutes: 6 * HOUR,
    text: "LAST CHANCE to get in early on NoteCoin. Bring three friends and triple your lecture notes. Message me now!!!",
  },
  {
    id: "post-noah-final", ageMinutes: 7 * HOUR, video: "court", likedBy: "kwame tomas omar",
    text: "Historians 21, Engineers 20. The primary source is attached.",
    comments: [["omar", "The hoop was out of tolerance."]],
  },
  {
    id: "post-zara-study", ageMinutes: 9 * HOUR, likedBy: "amara",
    text: "I need twelve more people for my sleep and memory study.\n\nYou learn forty word pairs, take a twenty-minute nap in a very good chair, and try to remember them afterwards. It takes an hour, any weekday afternoon, in Psychology 1.14. No caffeine for four hours beforehand, which I know is a lot to ask.\n\nYou get a café voucher and a graph of your own nap. Sign up at psychology.northfield.example/naps",
    comments: [["priya", "Paid to nap? I've been training for this all term."]],
  },
  { id: "post-jonas-saturn", ageMinutes: 20 * HOUR, pictures: ["nightSky"], likedBy: "liwei maya hana", text: "Clear skies on the physics roof. Yes, you could see the rings." },
  { id: "post-maya-6b", ageMinutes: 23 * HOUR, likedBy: "tomas jonas", text: "First 6b route today. Arms gone." },
  { id: "post-liwei-noodles", ageMinutes: DAY + 2 * HOUR, pictures: ["noodles"], likedBy: "jonas amara", text: "Proof by induction that one more chilli is always fine." },
  { id: "post-sofia-quad", ageMinutes: DAY + 6 * HOUR, pictures: ["towerDay", "towerDusk", "towerNight"], likedBy: "priya felix chloe", text: "Same tower, three times of day. Which one goes in the spring show?", comments: [["felix", "Night. It isn't close."]] },
  { id: "post-amara-flashcards", ageMinutes: DAY + 9 * HOUR, likedBy: "zara", text: "Found: a stack of anatomy flashcards on the 61 bus. They're better than mine, so claim them quickly." },
  { id: "post-maya-library", ageMinutes: 2 * DAY, pictures: ["library", "cafe"], likedBy: "liwei priya", text: "Compiler coursework, in two acts." },
  { id: "post-chloe-openmic", ageMinutes: 2 * DAY + 3 * HOUR, pictures: ["concert"], likedBy: "kwame", text: "Three open mic slots left for Friday. Poems welcome, ukuleles tolerated." },
  { id: "post-omar-solar", ageMinutes: 2 * DAY + 8 * HOUR, likedBy: "jonas maya", text: "The solar car moved under its own power today. Four metres. Into a wall. Huge day for the team." },
  { id: "post-priya-model", ageMinutes: 3 * DAY, pictures: ["cafe"], isFriendsOnly: true, likedBy: "sofia", text: "Coffee number five. The model has no roof and neither do my standards." },
  { id: "post-maya-rooftop", ageMinutes: 3 * DAY + 5 * HOUR, pictures: ["rooftop"], isFriendsOnly: true, likedBy: "tomas amara", text: "My favourite people, on my favourite roof." },
  { id: "post-ines-blue", ageMinutes: 4 * DAY, likedBy: "hana", text: "Update: it turned blue. So did the bench." },
  { id: "post-felix-extras", ageMinutes: 4 * DAY + 4 * HOUR, pictures: ["towerNight"], text: "Night shoot on the quad this Thursday. I need ten extras who can look worried." },
  { id: "post-maya-lake", ageMinutes: 5 * DAY, pictures: ["lake"], likedBy: "hana", text: "Took the long way to the 9 a.m. Worth being late." },
  { id: "post-ruth-welcome", ageMinutes: 6 * DAY, likedBy: "zara noah", text: "Welcome back, everyone. The library is open around the clock until exams end, and Student Services has drop-in hours every weekday from 10." },
  { id: "post-tomas-court", ageMinutes: 7 * DAY, pictures: ["court"], likedBy: "noah", text: "New nets on Court 2. No more excuses." },
  { id: "post-maya-tower", ageMinutes: 9 * DAY, pictures: ["towerDay"], likedBy: "sofia", text: "Back for second year." },
  { id: "post-maya-semicolon", ageMinutes: 12 * DAY, text: "Four hours of debugging. It was a missing await." },
  { id: "post-maya-stars", ageMinutes: 15 * DAY, pictures: ["nightSky"], likedBy: "jonas", text: "" },
  { id: "post-maya-concert", ageMinutes: 20 * DAY, video: "concert", text: "Front row for Kwame's band." },
];
