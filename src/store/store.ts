import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type StoreEnhancer,
  type ThunkDispatch,
  type Tuple,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";

import { appearanceSlice } from "@/store/appearance-slice";
import { challengeSlice } from "@/store/challenge-slice";
import { filtersSlice } from "@/store/filters-slice";
import { searchSlice } from "@/store/search-slice";
import { sessionSlice } from "@/store/session-slice";
import type { ThunkDependencies } from "@/store/thunk";

const rootReducer = combineSlices(
  sessionSlice,
  challengeSlice,
  appearanceSlice,
  filtersSlice,
  searchSlice,
);

type AppState = ReturnType<typeof rootReducer>;
type AppDispatch = ThunkDispatch<AppState, ThunkDependencies, UnknownAction>;
type AppStore = EnhancedStore<
  AppState,
  UnknownAction,
  Tuple<[StoreEnhancer<{ dispatch: AppDispatch }>, StoreEnhancer]>
>;

export function createStore(dependencies: ThunkDependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: dependencies } }),
  });
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
