// Model-written. Each entry is a kanji followed by its reading.
const ENTRIES = `
  私わたし 僕ぼく 俺おれ 皆みな 誰だれ 何なに 達たち 供ども 等など 事こと 物もの 時とき 所ところ
  為ため 様よう 訳わけ 筈はず 方ほう 頃ころ 位くらい 程ほど 迄まで 毎ごと 他ほか 後あと 内うち
  下くだ 頂いただ 致いた 貰もら 出で 来き 有あ 在あ 居い 無な 成な 良よ 言い 見み 行い 置お
  分わ 判わか 解わか 付つ 掛か 過す 欲ほ 易やす 難がと 御ご 座ざ 宜よろ 申もう 止や 辿たど
  先ま 全すべ 既すで 更さら 殆ほとん 暫しばら 直す 未ま 又また 尚なお 但ただ 及およ 或ある 且か
  是ぜ 非ひ 沢たく 山さん 色いろ 丁ちょう 度ど 勿もち 論ろん 随ずい 故ぜ 例たと 恐おそ 確たし
  余あま 少すこ 僅わず 初はじ 始はじ 共とも 遂つい 敢あ 改あらた 予あらかじ 従したが 因ちな
  凄すご 嬉うれ 綺き 麗れい 可か 愛わい 美お 味い 素す 敵てき 頑がん 張ば 面おも 白しろ 繋つな
  今こん 日にち 晩ばん 早はや 挨あい 拶さつ 友とも
`;

/**
 * Readings for the kanji of common words that are as often written in kana, such as 下さい.
 * Script and speech are folded alike, so a kanji still matches itself in a word where
 * it is read differently.
 */
export const KANJI_READINGS = new Map(
  ENTRIES.trim()
    .split(/\s+/)
    .map(entry => [entry[0], entry.slice(1)]),
);
