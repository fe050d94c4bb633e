<resources>
    <color name="accent">#0ecb81</color>
    <color name="on_accent">#06140e</color>
    <color name="bootsplash_background">#16171a</color>
</resources>
