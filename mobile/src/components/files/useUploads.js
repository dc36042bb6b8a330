import { findFileProblem } from '@frontbench/rules/files';
import { formatCount } from '@frontbench/rules/text';
import { useState } from 'react';
import { cacheStore } from '../../device/fileStore';
import { createUploadItem } from '../../stores/createUploadItem';
import { useUploadQueue } from './useUploadQueue';

/** Converts a server file, `{ url, name, contentType, size }`, to an uploaded item. */
export function toUploadItem({ url, name, contentType, size }) {
  return { id: url, url, name, contentType, size };
}

/** Numbers a repeated name, as every camera photo has: "Photo.jpg", "Photo 2.jpg". */
export function appendUploadItem(items, newItem) {
  const usedNames = new Set(items.map((item) => item.name));
  let { name } = newItem;
  for (let number = 2; usedNames.has(name); number++) {
    name = newItem.name.replace(/(\.\w+)?$/, ` ${number}$1`);
  }
  return [...items, { ...newItem, name }];
}

/** useUploads for a caller that keeps `items` itself. `setItems` receives an updater function. */
export function useControlledUploads({ items, setItems, fileStore, maxCount, limits }) {
  const [problems, setProblems] = useState([]);
  // True while picked photos are being converted, before they become items.
  const [isPreparing, setIsPreparing] = useState(false);
  const { getUploadState, retryItem, cancelItem } = useUploadQueue({
    items,
    fileStore,
    onUploaded: (id, { url, contentType }) =>
      setItems((list) =>
        list.map((item) => (item.id === id ? { ...item, url, contentType } : item)),
      ),
  });

  function findCountProblem(file, itemCount) {
    if (itemCount < maxCount) return null;
    return `“${file.name}” was not added. You can attach up to ${formatCount(maxCount, 'file')}.`;
  }

  async function addFiles(localFiles) {
    const newItems = [];
    const newProblems = [];
    for (const file of localFiles) {
      const problem =
        findFileProblem(file, limits) ?? findCountProblem(file, items.length + newItems.length);
      try {
        if (problem) newProblems.push(problem);
        else newItems.push(await createUploadItem(fileStore, file));
      } catch {
        newProblems.push(`“${file.name}” could not be saved. Free some space and try again.`);
      }
    }
    if (newItems.length > 0) setItems((list) => newItems.reduce(appendUploadItem, list));
    setProblems(newProblems);
  }

  async function removeItem({ id, storeKey }) {
    setItems((list) => list.filter((item) => item.id !== id));
    setProblems([]);
    if (storeKey) await fileStore.remove(storeKey);
  }

  function moveItem(fromIndex, toIndex) {
    setItems((list) => {
      const reorderedItems = list.filter((item, index) => index !== fromIndex);
      reorderedItems.splice(toIndex, 0, list[fromIndex]);
      return reorderedItems;
    });
  }

  return {
    items: items.map((item) => ({ ...item, ...getUploadState(item) })),
    fileUrls: items.map((item) => item.url).filter(Boolean),
    isComplete: !isPreparing && items.every((item) => item.url),
    remainingCount: Math.max(0, maxCount - items.length),
    setIsPreparing,
    problems,
    addProblems: (newProblems) => setProblems((list) => [...new Set([...list, ...newProblems])]),
    addFiles,
    removeItem,
    moveItem,
    retryItem,
    cancelItem,
  };
}

/**
 * A list of attachments that upload as they are added. `addFiles(localFiles)` puts the reason for
 * each refused file in `problems`. `limits` is `{ maxBytes, types }`. Show `items` with UploadRow.
 */
export function useUploads({ initialFiles = [], maxCount, limits }) {
  const [items, setItems] = useState(() => initialFiles.map(toUploadItem));
  return useControlledUploads({ items, setItems, fileStore: cacheStore, maxCount, limits });
}
