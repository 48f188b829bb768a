import { ArchiveError } from "@/domain/archive/archive-error";
import {
  type ForeignBoard,
  getBoardTitle,
  listOtherBoardPaths,
  listVisibleButtons,
  parseForeignBoard,
  parseForeignManifest,
} from "@/domain/archive/foreign-board";
import { decodeJson, encodeJson } from "@/domain/archive/json-document";
import type { Omission } from "@/domain/archive/omissions";
import { type ItemContent, MAX_ITEM_COUNT, MAX_TITLE_LENGTH, MIN_ITEM_COUNT, truncateText } from "@/domain/story";
import { findDuplicate, getIncomingStatus, hashStoredMedia } from "./compare-with-library";
import { createMediaLocator } from "./foreign-media";
import { findButtonImage, type ForeignBoardContext, stageForeignItem } from "./stage-foreign-item";
import type { StagedContent, StagingContext } from "./staged-content";

async function stageItems(context: ForeignBoardContext, board: ForeignBoard): Promise<ItemContent[]> {
  const { monitor, omissions } = context;
  const visibleButtons = new Set(listVisibleButtons(board));
  board.buttons.filter((button) => !visibleButtons.has(button)).forEach(() => omissions.push("hiddenButton"));

  monitor.startSteps(visibleButtons.size);
  const items: ItemContent[] = [];
  for (const button of visibleButtons) {
    if (items.length < MAX_ITEM_COUNT) {
      const item = await stageForeignItem(context, button);
      if (item !== null) {
        items.push(item);
      }
    } else if ((await findButtonImage(context, button)) !== null) {
      omissions.push("excessPicture");
    }
    await monitor.completeStep();
  }
  if (items.length < MIN_ITEM_COUNT) {
    const message = `Board ${board.id} has ${items.length} usable buttons; expected at least ${MIN_ITEM_COUNT}`;
    throw new ArchiveError("tooFewPictures", message, { omissions });
  }
  return items;
}

/** Stages the root board of another app's file as one story. A step is one button. */
export async function stageForeignBoard(context: StagingContext): Promise<StagedContent> {
  const { services, boardPackage } = context;
  const manifest = parseForeignManifest(boardPackage.manifestJson);
  const board = parseForeignBoard(decodeJson(await boardPackage.readEntry(manifest.root)));
  const omissions: Omission[] = [];
  const locateMedia = createMediaLocator(context, manifest, board);
  const items = await stageItems({ ...context, locateMedia, omissions }, board);

  const fullTitle = getBoardTitle(board);
  const title = truncateText(fullTitle, MAX_TITLE_LENGTH).trimEnd();
  if (title !== fullTitle) {
    omissions.push("truncatedTitle");
  }
  listOtherBoardPaths(manifest).forEach(() => omissions.push("otherBoard"));

  // Unrelated boards share ids such as "1", so the name is part of a board's identity.
  const id = `board-${await services.platform.cryptoProvider.hashBytes(encodeJson([board.id, fullTitle]))}`;
  const story = { id, title, items, createdAt: new Date().toISOString(), status: getIncomingStatus(context, id) };
  const duplicate = await findDuplicate(context, story, await hashStoredMedia(context, items));
  return { kind: "story", stories: [duplicate ?? story], settings: null, omissions };
}
