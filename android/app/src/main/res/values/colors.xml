<resources>
    <color name="bootsplash_background">#007b8e</color>
    <color name="primary">#007B8E</color>
    <color name="accent">#007B8E</color>
    <color name="background">#F5F7FA</color>
</resources>
