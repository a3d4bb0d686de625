import type { UseMutationResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { usePage } from '@/hooks/usePages';
import { editTranscript } from '@/services/pages/editTranscript';
import { writeUnsavedEdit } from '@/services/pages/unsavedEdit';
import type { EditorProps } from './EditorRoute';

const AUTOSAVE_DELAY_MS = 500;

interface TextEditorState {
  text: string;
  hasChanges: boolean;
  saving: UseMutationResult<void, Error, void>;
  changeText: (text: string) => void;
  clearUnsavedEdit: () => Promise<void>;
}

/** Resumes the page's unsaved edit, if it has one, and stores it after each pause in typing. */
export function useTextEditor({ page, transcript }: EditorProps): TextEditorState {
  const [baseTranscript] = useState(page.unsavedEdit?.baseTranscript ?? transcript);
  const [text, setText] = useState(page.unsavedEdit?.text ?? transcript.text);
  const { refetch: refetchPage } = usePage(page.id);
  const autosaveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const autosave = useJournalMutation((journal, typedText: string) =>
    writeUnsavedEdit(journal, page.id, { text: typedText, baseTranscript }),
  );
  const saving = useJournalMutation(async (journal) => {
    await editTranscript(journal, page.id, text, baseTranscript);
    await clearUnsavedEdit();
  });

  function changeText(typedText: string): void {
    setText(typedText);
    clearTimeout(autosaveTimer.current);
    autosaveTimer.current = setTimeout(() => autosave.mutate(typedText), AUTOSAVE_DELAY_MS);
  }

  async function clearUnsavedEdit(): Promise<void> {
    clearTimeout(autosaveTimer.current);
    await autosave.mutateAsync(baseTranscript.text);
    // Otherwise Page Detail would show the previous text for a moment after the editor closes.
    await refetchPage();
  }

  return { text, hasChanges: text !== baseTranscript.text, saving, changeText, clearUnsavedEdit };
}
