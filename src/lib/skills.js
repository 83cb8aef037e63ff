/** Appends the comma-separated skills of `text`, except those already listed in any letter case. */
export function addSkills(skills, text) {
  const allSkills = [...skills, ...text.split(',').map(part => part.trim())];
  const keys = allSkills.map(skill => skill.toLowerCase());
  return allSkills.filter(
    (skill, index) => skill && keys.indexOf(keys[index]) === index,
  );
}
