import type { MediaReference } from "@domain/media/mediaReference";
import type { Audience } from "@domain/schemas";
import { MINUTE_MS } from "@domain/time";
import { createTestPost } from "../../test/support/feedFactories";
import { createTestStoryView } from "../../test/support/storyFactories";
import { uploadSeedPicture, uploadSeedVideo, type SeedPictureName } from "./seedMedia";
import { getSeededIdentity } from "./students";

interface SeedStory {
  id: string;
  authorId: string;
  ageMinutes: number;
  text: string;
  picture?: SeedPictureName;
  video?: Parameters<typeof uploadSeedVideo>[1];
  audience?: Audience;
  viewerIds?: string[];
}

const STORIES: SeedStory[] = [
  {
    id: "story-tomas-cafe",
    authorId: "tomas",
    ageMinutes: 190,
    picture: "cafe",
    text: "Fuel for three hours of econometrics",
  },
  {
    id: "story-tomas-oranges",
    authorId: "tomas",
    ageMinutes: 75,
    audience: "friends",
    text: "A box of oranges just arrived from Valencia. First five people at Flat 12 get one.",
  },
  {
    id: "story-tomas-rooftop",
    authorId: "tomas",
    ageMinutes: 9,
    picture: "rooftop",
    text: "Lights are up for Friday. Bring a jacket.",
  },
  {
    id: "story-priya-tower",
    authorId: "priya",
    ageMinutes: 34,
    picture: "towerNight",
    text: "Leaving the studio before midnight counts as an early night",
  },
  {
    id: "story-kwame-soundcheck",
    authorId: "kwame",
    ageMinutes: 52,
    video: "concert",
    text: "Soundcheck at the Arts café",
  },
  {
    id: "story-zara-study",
    authorId: "zara",
    ageMinutes: 140,
    text: "Memory study update: four slots left. It takes twenty minutes in Psychology 1.04, any afternoon this week. You look at pictures of dogs, I ask you about the dogs, and you leave with a coffee voucher. Reply here and I'll find you a slot.",
  },
  {
    id: "story-hana-greenhouse",
    authorId: "hana",
    ageMinutes: 310,
    picture: "greenhouse",
    text: "",
  },
  {
    id: "story-jonas-saturn",
    authorId: "jonas",
    ageMinutes: 880,
    picture: "nightSky",
    text: "Clear skies on the hill, and Saturn showed up",
    viewerIds: ["maya"],
  },
  {
    id: "story-amara-library",
    authorId: "amara",
    ageMinutes: 1010,
    picture: "library",
    text: "Flashcard 412 of 600",
    viewerIds: ["maya"],
  },
  {
    id: "story-maya-climb",
    authorId: "maya",
    ageMinutes: 125,
    picture: "climbingWall",
    text: "The green route finally went",
    viewerIds: ["tomas", "priya", "jonas", "amara", "liwei", "sofia", "omar", "hana"],
  },
  { id: "story-maya-lunch", authorId: "maya", ageMinutes: 4, text: "Noodles at one. Who's in?" },
];

async function uploadStoryMedia({
  authorId,
  picture,
  video,
}: SeedStory): Promise<MediaReference[]> {
  if (picture) return [await uploadSeedPicture(authorId, picture)];
  return video ? [await uploadSeedVideo(authorId, video)] : [];
}

async function writeStory(story: SeedStory, now: number): Promise<void> {
  const { id, text, audience = "university", viewerIds = [] } = story;
  const ageMs = story.ageMinutes * MINUTE_MS;
  await createTestPost(getSeededIdentity(story.authorId), {
    id,
    text,
    audience,
    isStory: true,
    media: await uploadStoryMedia(story),
    createdAt: now - ageMs,
  });
  await Promise.all(
    viewerIds.map((userId, index) =>
      createTestStoryView({ userId }, id, now - (ageMs * (index + 1)) / (viewerIds.length + 1)),
    ),
  );
}

export async function seedStories(now: number): Promise<void> {
  await Promise.all(STORIES.map((story) => writeStory(story, now)));
}
