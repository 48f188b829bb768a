import { SingleBar } from "cli-progress";
import mapConcurrently from "p-map";

/** Maps `items` with at most `concurrency` calls of `mapItem` pending, and shows a progress bar named `label`. */
export async function mapWithProgress<Item, Result>(
  { label, concurrency }: { label: string; concurrency: number },
  items: Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const progressBar = new SingleBar({
    format: `${label} [{bar}] {value}/{total}`,
    barsize: 30,
    noTTYOutput: true,
    notTTYSchedule: 10_000,
  });
  progressBar.start(items.length, 0);
  try {
    return await mapConcurrently(
      items,
      async (item) => {
        const result = await mapItem(item);
        progressBar.increment();
        return result;
      },
      { concurrency },
    );
  } finally {
    progressBar.stop();
  }
}
