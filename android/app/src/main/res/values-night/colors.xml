<resources>
    <color name="accent">#66D9E8</color>
    <color name="background">#161C24</color>
</resources>
