import { useEffect, useRef, useState } from "react";
import { loadReader } from "@/services/photo/load-reader";
import {
  PhotoError,
  WHOLE_PICTURE,
  type PhotoProblem,
  type PictureSource,
} from "@/services/photo/picture";
import { fillFromPhoto, type PolePhoto } from "../store";

export type Cropping = Pick<PolePhoto, "picture" | "frame">;

interface Progress {
  cropping?: Cropping;
  busyWith?: PictureSource | "reading";
  problem?: PhotoProblem;
}

/** The way from the camera, through the crop, to a pole that is filled in. */
export function usePhotoReader() {
  const [progress, setProgress] = useState<Progress>({});
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function show(next: Progress) {
    running.current?.abort();
    setProgress(next);
  }

  /** A driver who has moved on, perhaps to typing, is not overruled by a late result. */
  async function attempt<Result>(
    meanwhile: Progress,
    work: Promise<Result>,
    finish: (result: Result) => void,
  ) {
    show(meanwhile);
    const { signal } = (running.current = new AbortController());
    try {
      const result = await work;
      if (!signal.aborted) finish(result);
    } catch (error) {
      const problem = error instanceof PhotoError ? error.problem : "failed";
      if (!signal.aborted) show({ cropping: meanwhile.cropping, problem });
    }
  }

  return {
    ...progress,
    crop: (cropping: Cropping) => show({ cropping }),
    close: () => show({}),
    pick: (source: PictureSource) =>
      void attempt(
        { busyWith: source },
        loadReader().then(({ pickPicture }) => pickPicture(source)),
        (picture) => show(picture ? { cropping: { picture, frame: WHOLE_PICTURE } } : {}),
      ),
    read: ({ picture, frame }: Cropping) =>
      void attempt(
        { busyWith: "reading", cropping: { picture, frame } },
        loadReader().then(({ readPicture }) => readPicture(picture, frame)),
        ({ signs, ...found }) => {
          fillFromPhoto(signs, { picture, frame, ...found });
          show({});
        },
      ),
  };
}

export type PhotoReader = ReturnType<typeof usePhotoReader>;
