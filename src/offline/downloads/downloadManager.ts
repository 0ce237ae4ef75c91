import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { sumByteCounts } from '../storage/byteCount';
import type { FileCache } from '../storage/fileCache';
import type { MediaCache } from '../storage/mediaCache';
import type { DownloadList } from './downloadList';
import type { Download, DownloadEstimate, DownloadPlan, DownloadTarget } from './plan';
import { doesDownloadFit, estimateDownload, getDownloadId, mergeFiles } from './plan';
import type { DownloadProgress } from './transfer';
import { transferDownload } from './transfer';

export type DownloadStatus = Download & { byteCount: number; isComplete: boolean };

export type DownloadOutcome = 'completed' | 'canceled' | 'refused' | 'interrupted';

interface DownloadJob {
  plan: DownloadPlan;
  /** The manifest that a cancellation restores, when the job is an update. */
  previous: Download | undefined;
  controller: AbortController;
}

interface DownloadsState {
  statuses: DownloadStatus[];
  /** Has an entry for each running download, by download id. */
  progress: Record<string, DownloadProgress | undefined>;
}

/** Runs downloads independently of any screen, and publishes their state in `store`. */
export class DownloadManager {
  readonly store = createStore<DownloadsState>(() => ({ statuses: [], progress: {} }));
  /** Running and interrupted jobs, by download id. An interrupted job's signal is aborted. */
  private readonly jobs = new Map<string, DownloadJob>();
  private readonly enqueue = pLimit(1);

  constructor(
    private readonly list: DownloadList,
    private readonly caches: { files: FileCache; media: MediaCache },
    private readonly maxByteCount: number,
  ) {}

  /** A download is complete when all of its files exist, whatever ended or removed the rest. */
  async refresh(): Promise<void> {
    const storedNames = await this.getStoredNames();
    const statuses = (await this.list.list()).map(download => ({
      ...download,
      byteCount: sumByteCounts(download.files),
      isComplete: download.files.every(file => storedNames.has(file.name)),
    }));
    this.store.setState({ statuses });
  }

  async estimate(plan: DownloadPlan): Promise<DownloadEstimate> {
    const storedNames = await this.getStoredNames();
    return estimateDownload(plan, await this.list.list(), storedNames, this.maxByteCount);
  }

  /** Saves or updates a download. Rejects only when its manifest cannot be written. */
  async start(plan: DownloadPlan): Promise<DownloadOutcome> {
    // Queued, so that two downloads cannot both claim the last free space.
    const job = await this.enqueue(() => this.reserveSpace(plan));
    return job ? this.run(job) : 'refused';
  }

  resumeInterrupted(): void {
    for (const job of [...this.jobs.values()]) {
      if (job.controller.signal.aborted) {
        void this.run({ ...job, controller: new AbortController() });
      }
    }
  }

  /** The files stored so far remain as ordinary cache, so a later attempt skips them. */
  async cancel(target: DownloadTarget): Promise<void> {
    const job = this.stopJob(target);
    if (!job) return;
    await (job.previous ? this.list.save(job.previous) : this.list.remove(target));
    await this.refresh();
  }

  /** Deletes the download and those of its files that no other download has. */
  async remove(target: DownloadTarget): Promise<void> {
    this.stopJob(target);
    const download = await this.list.find(target);
    await this.list.remove(target);
    const keptNames = await this.list.getFileNames();
    const names = download?.files.map(file => file.name) ?? [];
    await this.caches.files.remove(names.filter(name => !keptNames.has(name)));
    await this.refresh();
  }

  private async reserveSpace(plan: DownloadPlan): Promise<DownloadJob | null> {
    if (!doesDownloadFit(await this.estimate(plan))) return null;
    const previous = await this.list.find(plan.download.target);
    // An update keeps the old files pinned, so that the old version works until it completes.
    const files = mergeFiles([...(previous?.files ?? []), ...plan.download.files]);
    await this.list.save({ ...(previous ?? plan.download), files });
    return { plan, previous, controller: new AbortController() };
  }

  private async run(job: DownloadJob): Promise<DownloadOutcome> {
    const { download } = job.plan;
    const id = getDownloadId(download.target);
    const isCurrentJob = (): boolean => this.jobs.get(id) === job;
    this.stopJob(download.target);
    this.jobs.set(id, job);
    this.setProgress(id, { storedByteCount: 0, totalByteCount: sumByteCounts(download.files) });
    try {
      await this.refresh();
      await transferDownload(this.caches, job.plan, job.controller.signal, progress =>
        this.setProgress(id, progress),
      );
      if (!isCurrentJob()) return 'canceled';
      await this.list.save(download);
      await this.refresh();
      this.stopJob(download.target);
      return 'completed';
    } catch {
      if (!isCurrentJob()) return 'canceled';
      job.controller.abort();
      this.setProgress(id, undefined);
      return 'interrupted';
    }
  }

  private stopJob(target: DownloadTarget): DownloadJob | undefined {
    const id = getDownloadId(target);
    const job = this.jobs.get(id);
    job?.controller.abort();
    this.jobs.delete(id);
    this.setProgress(id, undefined);
    return job;
  }

  private setProgress(id: string, progress: DownloadProgress | undefined): void {
    this.store.setState(state => ({ progress: { ...state.progress, [id]: progress } }));
  }

  private async getStoredNames(): Promise<Set<string>> {
    const entries = await this.caches.files.listEntries();
    return new Set(entries.map(entry => entry.name));
  }
}
