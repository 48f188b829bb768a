import { isDeepStrictEqual } from "node:util";
import { appendItem, createItem, moveItem, removeItem, updateItem } from "@/domain/draft";
import { createCopyTitle } from "@/domain/story";
import { importFile } from "@/test/support/archives";
import { buildItem } from "@/test/support/stories";

// Each plan function returns { change, run }: the change that the model expects, and the service calls that make it.

const encodeAsHex = (text) => Buffer.from(text).toString("hex");

/** Each edit changes the first item, or the order, once in the model and once through the services. */
const EDITS = {
  addPicture: {
    editModel: (items, text) => [...items, { caption: "", image: encodeAsHex(text), audio: null }],
    async createUpdate({ mediaStore }, text) {
      const picture = buildItem({ imageUri: await mediaStore.addBytes(Buffer.from(text), "jpg") });
      return (draft) => appendItem(draft, createItem(picture.id, picture));
    },
  },
  replacePicture: {
    editModel: ([first, ...others], text) => [{ ...first, image: encodeAsHex(text) }, ...others],
    async createUpdate({ mediaStore }, text) {
      const imageUri = await mediaStore.addBytes(Buffer.from(text), "jpg");
      return (draft) => updateItem(draft, draft.items[0].id, { imageUri });
    },
  },
  recordAndCaption: {
    editModel: ([first, ...others], text) => [{ ...first, caption: text, audio: encodeAsHex(text) }, ...others],
    async createUpdate({ mediaStore }, text) {
      const audioUri = await mediaStore.addBytes(Buffer.from(text), "m4a");
      return (draft) => updateItem(draft, draft.items[0].id, { caption: text, audioUri, audioDurationMs: 1000 });
    },
  },
  removePicture: {
    editModel: (items) => (items.length > 2 ? items.slice(1) : items),
    createUpdate: () => (draft) => (draft.items.length > 2 ? removeItem(draft, draft.items[0].id) : draft),
  },
  movePicture: {
    editModel: ([first, second, ...others]) => [second, first, ...others],
    createUpdate: () => (draft) => moveItem(draft, draft.items[0].id, 1),
  },
};

export const EDIT_NAMES = Object.keys(EDITS);

async function openDraft({ storyEditor, storyRepository }, storyId) {
  if (storyEditor.hasUnsavedChanges()) {
    await storyEditor.discardDraft();
  }
  storyEditor.openDraft(storyRepository.getStory(storyId));
}

/** The last step of editing. "leaveOpen" and "revert" leave a changed and an unchanged draft for later operations. */
const ENDINGS = {
  save: (storyEditor) => storyEditor.saveDraft(),
  discard: (storyEditor) => storyEditor.discardDraft(),
  leaveOpen: () => {},
  revert: (storyEditor, initialDraft) => storyEditor.updateDraft(() => initialDraft),
};

function planEditing({ services, model, storyId, editNames, text }, ending) {
  const edits = editNames.map((name, index) => ({ ...EDITS[name], text: `${text} edit ${index}` }));
  const items = edits.reduce((current, edit) => edit.editModel(current, edit.text), model[storyId]?.items ?? []);
  const story = { title: text, items };
  const savedChange = storyId === undefined ? { addedStories: [story] } : { replacedStories: { [storyId]: story } };

  async function run() {
    const { draftRepository, storyEditor } = services;
    await openDraft(services, storyId);
    const initialDraft = draftRepository.draft.getValue();
    await storyEditor.updateDraft((draft) => ({ ...draft, title: text }));
    for (const edit of edits) {
      await storyEditor.updateDraft(await edit.createUpdate(services, edit.text));
    }
    await ENDINGS[ending](storyEditor, initialDraft);
  }

  return { change: ending === "save" ? savedChange : {}, run };
}

function planCreation(context) {
  return planEditing(
    { ...context, storyId: undefined, editNames: ["addPicture", "addPicture", ...context.editNames] },
    "save",
  );
}

function planImport({ services, model, archive }, shouldReplace) {
  const isInModel = (story) =>
    Object.entries(model).some(
      ([id, stored]) =>
        id.startsWith(story.id) &&
        isDeepStrictEqual(stored.items, story.content.items) &&
        stored.title.startsWith(story.content.title),
    );
  const incomingStories = archive.stories.filter((story) => !isInModel(story));
  const [firstStory] = incomingStories;
  if (shouldReplace && archive.stories.length === 1 && firstStory?.id in model) {
    return {
      change: { replacedStories: { [firstStory.id]: firstStory.content } },
      run: () =>
        importFile(services, archive.uri, async (stagedImport) => {
          await services.storyEditor.discardDraft();
          await stagedImport.replaceStory();
        }),
    };
  }
  const addedStories = incomingStories.map(({ id, content }) =>
    model[id]?.title === content.title ? { ...content, title: createCopyTitle(content.title) } : content,
  );
  return { change: { addedStories }, run: () => importFile(services, archive.uri) };
}

const PLANNERS = {
  create: planCreation,
  edit: (context) => planEditing(context, "save"),
  discard: (context) => planEditing(context, "discard"),
  leaveOpen: (context) => planEditing(context, "leaveOpen"),
  revert: (context) => planEditing(context, "revert"),
  duplicate: ({ services, model, storyId }) => ({
    change: { addedStories: [{ ...model[storyId], title: createCopyTitle(model[storyId].title) }] },
    run: () => services.storyLibrary.duplicateStory(services.storyRepository.getStory(storyId)),
  }),
  delete: ({ services, storyId }) => ({
    change: { replacedStories: { [storyId]: undefined } },
    run: () => services.storyLibrary.deleteStory(storyId),
  }),
  import: (context) => planImport(context, false),
  importAndReplace: (context) => planImport(context, true),
};

export const OPERATION_NAMES = Object.keys(PLANNERS);

/** An operation that needs a story creates one instead while the library is empty. */
export function planOperation(name, context) {
  const needsStory = !name.startsWith("import");
  return needsStory && context.storyId === undefined ? planCreation(context) : PLANNERS[name](context);
}
