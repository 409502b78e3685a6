import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { EditorActions, EditorState, EditorStore } from '@/store/editorStore';

import type { EditorCommands } from './useCreateEditorCommands';

export const EditorStoreContext = createContext<EditorStore | null>(null);
export const EditorCommandsContext = createContext<EditorCommands | null>(null);

export function useEditorState<Value>(selectValue: (state: EditorState) => Value): Value {
  const store = use(EditorStoreContext);
  if (!store) throw new Error('useEditorState must be called inside EditorProvider');
  return useStore(store, selectValue);
}

export function useEditorActions(): EditorActions {
  return useEditorState((state) => state.actions);
}

export function useEditorCommands(): EditorCommands {
  const commands = use(EditorCommandsContext);
  if (!commands) throw new Error('useEditorCommands must be called inside EditorProvider');
  return commands;
}
