import { changeAppearance, type Appearance } from "@/store/appearance-slice";
import { useAppDispatch, useAppSelector } from "@/store/store";

interface AppearancePreference {
  appearance: Appearance;
  /** Applies the appearance immediately and stores it for the next launch. */
  setAppearance: (appearance: Appearance) => void;
}

export function useAppearance(): AppearancePreference {
  const dispatch = useAppDispatch();
  return {
    appearance: useAppSelector((state) => state.appearance),
    setAppearance: (appearance) => void dispatch(changeAppearance(appearance)),
  };
}
